import { hasClock } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import {
  formatResultScore,
  formatRunningScore,
  getCancellation,
  listNotableEntries,
  type MatchReport,
  type TimelineEntry,
} from '@domain/match/report';
import { listFoulColumns, listScoreColumns, type TableColumn } from '@domain/match/reportTables';
import { getOpponent, SIDES, type Side } from '@domain/match/team';
import { getTeamColours, getTextColourOn } from '@domain/match/teamColours';
import { getDistinctInitials } from '@domain/text/distinctNames';

import type { ExportText } from './exportText';
import { html, type Html } from './html';
import { estimateLineCount, getRowHeight, paginateRows, type TableRow } from './pagination';
import { buildReportDocument } from './reportPage';

/** With the longest names, ending and rules, and the notice of missing events. */
const MAX_OVERVIEW_HEIGHT = 460;
const EVENT_WIDTH = 320;

/** Data URIs: the web views that render PDFs cannot load the app's files. */
type TeamPhotos = Record<Side, string | null>;

export function buildMatchHtml(report: MatchReport, photos: TeamPhotos, text: ExportText): string {
  const { match } = report;
  const title = `${text.formatSport(match.sport)} · ${text.formatDateTime(match.createdAt)}`;
  const timelineRows = listNotableEntries(report).map(entry => renderEntry(match, entry, text));
  const pages = paginateRows(timelineRows, MAX_OVERVIEW_HEIGHT).map(
    (rows, index) =>
      html`${index === 0 && renderOverview(report, photos, text)}
      ${rows.length > 0 && renderTimeline(match, rows, text)}`,
  );
  return buildReportDocument(title, pages, text);
}

function renderOverview(report: MatchReport, photos: TeamPhotos, text: ExportText): Html {
  const { match, periods, missingEventCount } = report;
  const explanation = text.explainResult(match);
  const tables = [
    renderPeriodTable(text.formatScoresTitle(match.rules), match, listScoreColumns(report), text),
    renderPeriodTable(text.getLabel('fouls'), match, listFoulColumns(report), text),
  ];
  return html`
    <div class="teams">
      ${renderTeam(match, 'home', photos.home, text)}
      <div class="final-score">${formatResultScore(match)}</div>
      ${renderTeam(match, 'away', photos.away, text)}
    </div>
    <p class="outcome">
      <strong class="${match.winner === null && 'no-result'}">${text.describeResult(match)}</strong>
      ${explanation !== null && html`<span class="ending">${explanation}</span>`}
    </p>
    <p class="outcome muted">${text.describeRules(match.rules)}</p>
    ${missingEventCount > 0 && html`<p class="outcome warning">${text.describeMissingEvents(missingEventCount)}</p>`}
    ${periods.length > 0 && tables}
  `;
}

function renderTeam(match: Match, side: Side, photo: string | null, text: ExportText): Html {
  const { name } = match[side];
  const colour = getTeamColours(match)[side];
  const avatar = photo
    ? html`<img class="avatar" alt="" src="${photo}" />`
    : html`<div class="avatar" style="background: ${colour}; color: ${getTextColourOn(colour)}">
        ${getDistinctInitials(name, match[getOpponent(side)].name)}
      </div>`;
  return html`<div class="team">
    ${avatar}
    <div class="team-name"><bdi>${name}</bdi></div>
    <div class="muted">${text.getLabel(side)}</div>
  </div>`;
}

function renderPeriodTable(
  title: string,
  match: Match,
  columns: TableColumn[],
  text: ExportText,
): Html {
  const headings = columns.map(({ heading }) => text.formatColumnHeading(match.rules, heading));
  const renderCell = ({ counts, winner }: TableColumn, side: Side): Html =>
    html`<td class="number">
      ${winner === side ? html`<strong>${counts[side]}</strong>` : counts[side]}
    </td>`;
  const rows = SIDES.map(
    side =>
      html`<tr>
        <th><bdi>${match[side].name}</bdi></th>
        ${columns.map(column => renderCell(column, side))}
      </tr>`,
  );
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th>${text.getLabel('team')}</th>
          ${headings.map(heading => html`<th class="number">${heading}</th>`)}
        </tr>
      </thead>
      ${rows}
    </table>`;
}

function renderEntry(match: Match, entry: TimelineEntry, text: ExportText): TableRow {
  const { rules } = match;
  const { period, clock } = text.formatEntryTime(rules, entry);
  const description = text.describeEvent(match, entry.event);
  const cancellation = getCancellation(entry);
  const remark = cancellation === null ? '' : text.getLabel(cancellation);
  return {
    height: getRowHeight(estimateLineCount(`${description} ${remark}`, EVENT_WIDTH)),
    content: html`<tr>
      <td class="number">${period}</td>
      ${hasClock(rules) && html`<td class="number">${clock ?? ''}</td>`}
      <td>
        ${remark ? html`<span class="cancelled">${description}</span> ${remark}` : description}
      </td>
      <th class="number">${formatRunningScore(entry) ?? ''}</th>
    </tr>`,
  };
}

function renderTimeline({ rules }: Match, rows: Html[], text: ExportText): Html {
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
