import Papa from 'papaparse';

import { buildMatchReport } from '@domain/match/report';
import { createI18n } from '@ui/shared/i18n/createI18n';
import { createExportText } from '@ui/shared/i18n/exportText';

import { Simulation } from '../../../test/support/simulation';
import { createPhotoBase64 } from '../../../test/support/testServices';
import { exportMatch, exportResults } from './exportThunks';

const TEXT = createExportText(createI18n(['en-GB']));
const MARKUP_NAME = 'Åsa/Zoë, "A" <b>';

function playMatch(homeName = 'Falcons') {
  const app = new Simulation().addDevice();
  app.startMatch('basketball', { home: { name: homeName, colour: '#1D4ED8', photoUri: null } });
  app.applyAction({ type: 'setClock', readingMs: 270_000 });
  app.addPoints('home', 3);
  app.addPoints('home', -1);
  app.addPoints('away', 2);
  app.applyAction({ type: 'undo' });
  app.applyAction({ type: 'endMatch' });
  return app;
}

function createMatchExport(app, format) {
  const events = app.storage.matches.loadEvents(app.state.scoring.snapshot);
  return exportMatch(buildMatchReport(app.match, events), format, TEXT);
}

/** For a PDF, `content` is the HTML that the renderer was given. */
async function runExport(app, thunk) {
  expect(await app.dispatch(thunk)).toBeNull();
  const path = app.services.outputs.sharedPaths.at(-1);
  const content = await app.services.files.readFile(path, 'utf8');
  return { path, content, rows: Papa.parse(content, { header: true }).data };
}

function exportPlayedMatch(format, homeName) {
  const app = playMatch(homeName);
  return runExport(app, createMatchExport(app, format));
}

describe('the CSV of a match', () => {
  it('starts with a byte order mark and the header', async () => {
    expect((await exportPlayedMatch('csv')).content).toMatch(/^\uFEFFevent,time,sport,/);
  });

  it('has one row for each event', async () => {
    const { rows } = await exportPlayedMatch('csv');
    expect(
      rows.map(row =>
        [row.type, row.team, row.delta, row.home_score, row.away_score, row.undone].join(),
      ),
    ).toEqual([
      'clock,,0,0,0,false',
      'point,Falcons,3,3,0,false',
      'point,Falcons,-1,2,0,false',
      'point,Otters,2,2,2,true',
      'undo,Otters,0,2,0,false',
      'end,Falcons,0,2,0,false',
    ]);
  });

  it('writes the clock as a duration that spreadsheets read correctly', async () => {
    expect((await exportPlayedMatch('csv')).rows[1].clock).toBe('0:04:30');
  });

  it.each([
    [MARKUP_NAME, MARKUP_NAME],
    ['東京 🏀', '東京 🏀'],
    ['النسور', 'النسور'],
    ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
    ['@home', "'@home"],
    ['-1+2', "'-1+2"],
  ])('holds the name %s as %s', async (name, expectedCell) => {
    expect((await exportPlayedMatch('csv', name)).rows[1]).toMatchObject({
      home_team: expectedCell,
      team: expectedCell,
    });
  });
});

describe('the PDF of a match', () => {
  it('escapes names everywhere', async () => {
    const { content } = await exportPlayedMatch('pdf', MARKUP_NAME);
    expect(content).toContain('Åsa/Zoë, &quot;A&quot; &lt;b&gt;');
    expect(content).not.toContain('<b>');
  });

  it('embeds a photo, and omits one whose file is missing', async () => {
    const app = playMatch();
    const homePhoto = createPhotoBase64(30);
    await app.setTeamPhoto('home', homePhoto);
    await app.services.files.remove(
      `/documents/photos/${await app.setTeamPhoto('away', createPhotoBase64())}`,
    );
    const { content } = await runExport(app, createMatchExport(app, 'pdf'));
    expect(content.match(/src="[^"]*"/g)).toEqual([`src="data:image/jpeg;base64,${homePhoto}"`]);
  });
});

it.each([
  [MARKUP_NAME, 'Asa-Zoe-A-b'],
  ['../../etc #1?%', 'etc-1'],
  ['東京 🏀', 'home'],
])('names the file for %s with %s', async (name, expectedSlug) => {
  expect((await exportPlayedMatch('csv', name)).path).toMatch(
    new RegExp(`^/cache/exports/2027-01-0[78]-\\d{4}-${expectedSlug}-vs-Otters\\.csv$`),
  );
});

it('exports only the finished matches of the filtered sport as results', async () => {
  const app = playMatch();
  app.startMatch('basketball');
  app.startMatch('football');
  app.applyAction({ type: 'endMatch' });
  const { rows } = await runExport(app, exportResults('basketball', 'csv', TEXT));
  expect(rows).toMatchObject([{ sport: 'basketball', home_score: '2', winner: 'home' }]);
});

it.each([
  ['render', 'pdf', 'renderPdf'],
  ['write', 'files', 'moveFile'],
  ['share', 'share', 'shareFile'],
])(
  'reports a failure to %s, and succeeds when retried',
  async (expectedFailure, serviceName, methodName) => {
    const app = playMatch();
    jest.spyOn(app.services[serviceName], methodName).mockRejectedValueOnce(new Error('failed'));
    expect(await app.dispatch(createMatchExport(app, 'pdf'))).toBe(expectedFailure);
    expect(await app.dispatch(createMatchExport(app, 'pdf'))).toBeNull();
  },
);
