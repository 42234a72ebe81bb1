import { hasSeveralGames } from '@domain/match/games';
import type { Match } from '@domain/match/match';
import { formatGameScores, formatScore, getResultScore } from '@domain/match/outcome';
import type { Side } from '@domain/match/team';

import type { ExportText } from './exportText';
import { html, type Html } from './html';
import { buildReportPage } from './reportPage';

export function buildResultsHtml(matches: Match[], text: ExportText): string {
  const rows = matches.map(
    match =>
      html`<tr>
        <td>${text.formatDateTime(match.createdAt)}</td>
        <td>
          ${text.formatSport(match.sport)}
          ${hasSeveralGames(match.rules) && html`<div class="muted"><small>${formatGameScores(match)}</small></div>`}
        </td>
        <td class="end">${renderTeamName(match, 'home')}</td>
        <th class="number">${formatScore(getResultScore(match))}</th>
        <td>${renderTeamName(match, 'away')}</td>
      </tr>`,
  );
  const table = html`<table>
    <thead>
      <tr>
        <th>${text.getLabel('date')}</th>
        <th>${text.getLabel('sport')}</th>
        <th class="end">${text.getLabel('home')}</th>
        <th class="number">${text.getLabel('score')}</th>
        <th>${text.getLabel('away')}</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
  return buildReportPage(text.languageTag, text.getLabel('results'), table);
}

function renderTeamName(match: Match, side: Side): Html {
  const name = html`<bdi>${match[side].name}</bdi>`;
  return match.winner === side ? html`<strong>${name}</strong>` : name;
}
