import Papa from 'papaparse';

import { buildMatchReport } from '@domain/match/report';
import { createI18n } from '@ui/shared/i18n/createI18n';
import { createExportText } from '@ui/shared/i18n/exportText';

import { Simulation } from '../../../test/support/simulation';
import { createPhotoBase64 } from '../../../test/support/testServices';
import { exportMatch, exportResults } from './exportThunks';

const DAY_MS = 86_400_000;

function createRequest(format) {
  const text = createExportText(createI18n(['en-GB']));
  return { format, text, signal: new AbortController().signal };
}

function playMatch(app = new Simulation().addDevice(), sport = 'basketball') {
  app.startMatch(sport);
  app.addPoints('home');
  app.applyAction({ type: 'endMatch' });
  return app;
}

function createPdfExport(app) {
  const events = app.storage.matches.loadEvents(app.state.scoring.snapshot);
  return exportMatch(buildMatchReport(app.match, events), createRequest('pdf'));
}

/** Resolves to the shared file's text. For a PDF, that is the HTML that the renderer was given. */
async function runExport(app, thunk) {
  expect(await app.dispatch(thunk)).toBeNull();
  return app.services.files.readFile(app.services.outputs.sharedPaths.at(-1), 'utf8');
}

async function listExportedSports(app, filter) {
  const csv = await runExport(app, exportResults(filter, createRequest('csv')));
  return Papa.parse(csv, { header: true }).data.map(row => row.sport);
}

it('embeds a photo in the PDF', async () => {
  const app = playMatch();
  const photo = createPhotoBase64(30);
  await app.setTeamPhoto('home', photo);
  expect(await runExport(app, createPdfExport(app))).toContain(`"data:image/jpeg;base64,${photo}"`);
});

it('prints initials for a photo whose file is missing', async () => {
  const app = playMatch();
  const photoUri = await app.setTeamPhoto('away', createPhotoBase64());
  await app.services.files.remove(`/documents/photos/${photoUri}`);
  expect(await runExport(app, createPdfExport(app))).toMatch(/class="avatar"[^>]*>\s*O\s*</);
});

it('exports only the finished matches of the filtered sport as results', async () => {
  const app = playMatch(playMatch(), 'football');
  app.startMatch('basketball');
  expect(await listExportedSports(app, { sport: 'basketball', day: null })).toEqual(['basketball']);
});

it('exports only the matches of the filtered day as results', async () => {
  const app = playMatch();
  app.shiftWallClock(DAY_MS);
  await app.restartAfter(0);
  const day = playMatch(app, 'football').match.createdAt;
  expect(await listExportedSports(app, { sport: null, day })).toEqual(['football']);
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
    expect(await app.dispatch(createPdfExport(app))).toBe(expectedFailure);
    expect(await app.dispatch(createPdfExport(app))).toBeNull();
  },
);
