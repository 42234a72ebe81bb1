import type { Match } from '@domain/match/match';
import { formatResultScore } from '@domain/match/report';
import { SIDES, type Side } from '@domain/match/team';

import type { ExportText } from './exportText';
import { html, type Html } from './html';
import { estimateLineCount, getRowHeight, paginateRows, type TableRow } from './pagination';
import { buildReportDocument } from './reportPage';
import type { ResultsFilter } from './resultsFilter';

const NAME_WIDTH = 135;
const DETAILS_WIDTH = 330;

export function buildResultsHtml(
  matches: Match[],
  filter: ResultsFilter,
  text: ExportText,
): string {
  const pages = paginateRows(matches.map(match => renderResult(match, text))).map(
    rows =>
      html`<h2>${text.describeResultsFilter(filter)}</h2>
        <table class="results">
          <thead>
            <tr>
              <th class="date">${text.getLabel('date')}</th>
              <th class="end">${text.getLabel('home')}</th>
              <th class="score">${text.getLabel('score')}</th>
              <th>${text.getLabel('away')}</th>
            </tr>
          </thead>
          ${rows}
        </table>`,
  );
  return buildReportDocument(text.getLabel('results'), pages, text);
}

function renderResult(match: Match, text: ExportText): TableRow {
  const details = text.listResultDetails(match).join(' · ');
  const nameLineCounts = SIDES.map(side => estimateLineCount(match[side].name, NAME_WIDTH));
  const detailsLineCount = Math.max(1, estimateLineCount(details, DETAILS_WIDTH));
  return {
    height: getRowHeight(Math.max(...nameLineCounts) + detailsLineCount),
    content: html`<tbody>
      <tr>
        <td class="unbroken">${text.formatDateTime(match.createdAt)}</td>
        <td class="end">${renderTeamName(match, 'home')}</td>
        <th class="score">${formatResultScore(match)}</th>
        <td>${renderTeamName(match, 'away')}</td>
      </tr>
      <tr class="muted">
        <td>${text.formatSport(match.sport)}</td>
        <td class="details" colspan="3">${renderUnbrokenWords(details)}</td>
      </tr>
    </tbody>`,
  };
}

function renderTeamName(match: Match, side: Side): Html {
  const name = html`<bdi>${match[side].name}</bdi>`;
  return match.winner === side ? html`<strong>${name}</strong>` : name;
}

/** A line could otherwise break after the dash in a set's score. */
function renderUnbrokenWords(text: string): Html[] {
  return text.split(' ').map(word => html`<span class="unbroken">${word}</span> `);
}
