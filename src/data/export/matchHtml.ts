import { hasClock } from '@domain/match/clock';
import { formatEventReading } from '@domain/match/clockText';
import { formatScore, getResultScore } from '@domain/match/outcome';
import { formatRunningScore, sumPeriods, type MatchReport } from '@domain/match/report';
import { SIDES, type Side, type Team } from '@domain/match/team';
import { getInitials } from '@domain/text/names';

import { getPeriodScoresLabel, type ExportText } from './exportText';
import { html, type Html } from './html';
import { buildReportPage } from './reportPage';

/** `photos` holds data URIs: the web views that render PDFs cannot load the app's files. */
export function buildMatchHtml(
  report: MatchReport,
  photos: Record<Side, string | null>,
  text: ExportText,
): string {
  const { match } = report;
  const title = `${text.formatSport(match.sport)} · ${text.formatDateTime(match.createdAt)}`;
  const body = html`
    <div class="teams">
      ${renderTeam(match.home, photos.home, text)}
      <div class="final-score">${formatScore(getResultScore(match))}</div>
      ${renderTeam(match.away, photos.away, text)}
    </div>
    <p class="outcome"><strong>${text.describeResult(match)}</strong></p>
    <p class="outcome muted">${text.describeRules(match.rules)}</p>
    ${renderPeriodTable(report, 'scores', text)} ${renderPeriodTable(report, 'fouls', text)}
    ${renderTimeline(report, text)}
  `;
  return buildReportPage(text.languageTag, title, body);
}

function renderTeam(team: Team, photo: string | null, text: ExportText): Html {
  const avatar = photo
    ? html`<img class="avatar" alt="" src="${photo}" />`
    : html`<div class="avatar" style="background: ${team.colour}">${getInitials(team.name)}</div>`;
  return html`<div class="team">
    ${avatar}
    <div class="team-name"><bdi>${team.name}</bdi></div>
    <div class="muted">${text.getLabel(team.side)}</div>
  </div>`;
}

function renderPeriodTable(report: MatchReport, field: 'scores' | 'fouls', text: ExportText): Html {
  const { match, periods } = report;
  const headings = [
    ...periods.map(({ period }) => text.formatShortPeriod(match.rules, period)),
    text.getLabel('total'),
  ];
  const rows = SIDES.map(
    side =>
      html`<tr>
        <th><bdi>${match[side].name}</bdi></th>
        ${periods.map(totals => html`<td class="number">${totals[field][side]}</td>`)}
        <th class="number">${sumPeriods(periods, field)[side]}</th>
      </tr>`,
  );
  return html`<section>
    <h2>${text.getLabel(field === 'fouls' ? 'fouls' : getPeriodScoresLabel(match.rules))}</h2>
    <table>
      <thead>
        <tr>
          <th>${text.getLabel('team')}</th>
          ${headings.map(heading => html`<th class="number">${heading}</th>`)}
        </tr>
      </thead>
      ${rows}
    </table>
  </section>`;
}

function renderTimeline({ match, timeline }: MatchReport, text: ExportText): Html {
  const { rules } = match;
  const undoneLabel = text.getLabel('undone');
  const rows = timeline.map(entry => {
    const { event, isUndone } = entry;
    const description = text.describeEvent(match, event);
    return html`<tr>
      <td class="number">${text.formatShortPeriod(rules, event.period)}</td>
      ${hasClock(rules) && html`<td class="number">${formatEventReading(rules, event)}</td>`}
      <td>
        ${isUndone ? html`<span class="undone">${description}</span> ${undoneLabel}` : description}
      </td>
      <th class="number">${formatRunningScore(entry) ?? ''}</th>
    </tr>`;
  });
  return html`<h2>${text.getLabel('timeline')}</h2>
    <table>
      <thead>
        <tr>
          <th class="number">${text.getLabel('period')}</th>
          ${hasClock(rules) && html`<th class="number">${text.getLabel('clock')}</th>`}
          <th>${text.getLabel('event')}</th>
          <th class="number">${text.getLabel('score')}</th>
        </tr>
      </thead>
      ${rows}
    </table>`;
}
