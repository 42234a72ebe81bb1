import Papa from 'papaparse';

import { reconcileWithBoard } from '@domain/match/reconcile';

import { buildReport, ENDINGS, renameTeams } from '../../../test/support/finishedMatches';
import { applyActions, playScores, startMatch } from '../../../test/support/matches';
import { buildMatchCsv, buildResultsCsv } from './csv';

const BRITAIN = { getDecimalSeparator: () => '.', getLanguageTags: () => ['en-GB'] };
const FRANCE = { getDecimalSeparator: () => ',', getLanguageTags: () => ['fr-FR'] };

function parseMatchRows(player) {
  return Papa.parse(buildMatchCsv(buildReport(player), BRITAIN), { header: true }).data;
}

function parseResultRow({ match }) {
  return Papa.parse(buildResultsCsv([match], BRITAIN), { header: true }).data[0];
}

function scoreAtReading(readingMs) {
  const player = startMatch('basketball');
  player.applyAction({ type: 'setClock', readingMs });
  player.addPoints('home', 3);
  return player;
}

afterEach(() => jest.restoreAllMocks());

describe('the CSV of a match', () => {
  it('starts with a byte order mark and the header', () => {
    expect(buildMatchCsv(buildReport(startMatch('football')), BRITAIN)).toBe(
      '\uFEFFevent,time,sport,home_team,away_team,period,clock,type,clock_action,side,team,delta,' +
        'home_score,away_score,undone,correction,corrected_event,ending,home_penalties,' +
        'away_penalties,utc_offset',
    );
  });

  it('has one row for each event', () => {
    const player = applyActions(startMatch('basketball'), 'startClock', 'pauseClock');
    player.addPoints('home', 3);
    player.addPoints('home', -1);
    player.addPoints('away', 2);
    applyActions(player, 'undo').applyAction({ type: 'startTimeout', side: 'away' });
    expect(
      parseMatchRows(applyActions(player, 'endMatch')).map(row =>
        [row.type, row.team, row.delta, row.home_score, row.away_score, row.undone].join(),
      ),
    ).toEqual([
      'clock,,0,0,0,false',
      'clock,,0,0,0,false',
      'point,Falcons,3,3,0,false',
      'point,Falcons,-1,2,0,false',
      'point,Otters,2,2,2,true',
      'undo,Otters,0,2,0,false',
      'timeout,Otters,0,2,0,false',
      'end,Falcons,0,2,0,false',
    ]);
  });

  it('writes the clock as a duration that spreadsheets read correctly', () => {
    expect(parseMatchRows(scoreAtReading(270_000))[1].clock).toBe('0:04:30');
  });

  it.each([
    [BRITAIN, ',basketball,Falcons,Otters,1,0:00:04.5,point,'],
    [FRANCE, ';basketball;Falcons;Otters;1;"0:00:04,5";point;'],
  ])("follows the region's delimiter and decimal mark (%#)", (region, expectedCells) => {
    expect(buildMatchCsv(buildReport(scoreAtReading(4500)), region)).toContain(expectedCells);
  });

  it('points from a correction to its event, in the original period', () => {
    const player = applyActions(scoreAtReading(4500), 'endPeriod');
    const eventId = player.events[1].id;
    player.applyAction({ type: 'correctEntry', eventId, correction: 'transfer' });
    expect(parseMatchRows(player).at(-1)).toMatchObject({
      type: 'correction',
      correction: 'transfer',
      corrected_event: '2',
      period: '1',
      delta: '-3',
      away_score: '3',
    });
  });

  it("has one row for a handover's correction", () => {
    const { match, nowMs } = playScores(startMatch('basketball'), [41, 38]);
    const { snapshot, events } = reconcileWithBoard(null, match, nowMs);
    expect(parseMatchRows({ match: snapshot.match, events })).toMatchObject([
      { type: 'boardCorrection', home_score: '41', away_score: '38' },
    ]);
  });

  it('leaves a gap in the numbers for a missing event', () => {
    const { match, events } = playScores(startMatch('football'), [3, 0]);
    const rows = parseMatchRows({ match, events: [events[0], events[2]] });
    expect(rows.map(row => row.event)).toEqual(['1', '3']);
  });

  it.each([
    ['retired', { ending: 'retired', side: 'away' }],
    ['walkover', { ending: 'walkover', side: 'away', home_score: '', away_score: '' }],
    ['abandoned', { ending: 'abandoned', side: '' }],
    ['penalties', { ending: 'penalties', clock: '', home_score: '1', home_penalties: '4' }],
    ['earlyInSets', { ending: 'early' }],
    ['normal', { ending: '', side: 'home' }],
  ])('ends with the ending "%s"', (ending, expectedCells) => {
    expect(parseMatchRows(ENDINGS[ending]()).at(-1)).toMatchObject(expectedCells);
  });

  it('gives each event the UTC offset of its own time', () => {
    const player = playScores(startMatch('football'), [3, 0]);
    const offsets = new Map(player.events.map(({ at }, index) => [at, [-120, -60, 210][index]]));
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
      return offsets.get(this.toISOString());
    });
    expect(parseMatchRows(player).map(row => row.utc_offset)).toEqual([
      'UTC+02:00',
      'UTC+01:00',
      'UTC-03:30',
    ]);
  });
});

describe('the CSV of results', () => {
  it('has the same header in every region, apart from the delimiter', () => {
    expect(buildResultsCsv([], FRANCE)).toBe(
      '\uFEFFdate;sport;home_team;away_team;home_score;away_score;winner;games;ending;score_unit;' +
        'home_penalties;away_penalties;utc_offset',
    );
  });

  it.each([
    ['normal', '3,2,home,25–23 17–25 25–23 18–25 15–13,,sets,,'],
    ['retired', '1,0,away,21–15 3–5,retired,games,,'],
    ['walkover', ',,away,,walkover,,,'],
    ['abandoned', '1,0,,,abandoned,points,,'],
    ['penalties', '1,1,home,,penalties,points,4,3'],
    ['earlyInSets', '1,1,draw,25–20 20–25,early,sets,,'],
    ['earlyInPoints', '5,3,home,5–3,early,points,,'],
  ])('records the ending "%s"', (ending, expectedCells) => {
    const cells = Object.values(parseResultRow(ENDINGS[ending]()));
    expect(cells.slice(4, -1).join()).toBe(expectedCells);
  });
});

it.each([
  ['Åsa/Zoë, "A"; <b>', 'Åsa/Zoë, "A"; <b>'],
  ['東京 🏀', '東京 🏀'],
  ['النسور', 'النسور'],
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['@home', "'@home"],
  ['-1+2', "'-1+2"],
  ['6E2', "'6E2"],
])('both files hold the name %s as %s', (name, expectedCell) => {
  const player = renameTeams(ENDINGS.abandoned(), name);
  expect([parseMatchRows(player)[0], parseResultRow(player)]).toMatchObject([
    { home_team: expectedCell, team: expectedCell },
    { home_team: expectedCell },
  ]);
});
