import { buildMatchCsv, buildResultsCsv } from '@data/export/csv';
import { shareDocument, type ExportFailure, type ExportFormat } from '@data/export/exportFiles';
import type { ExportText } from '@data/export/exportText';
import { getMatchFileStem, getResultsFileStem } from '@data/export/fileNames';
import { buildMatchHtml } from '@data/export/matchHtml';
import { loadResults, type ResultsFilter } from '@data/export/resultsFilter';
import { buildResultsHtml } from '@data/export/resultsHtml';
import type { MatchReport } from '@domain/match/report';
import type { Team } from '@domain/match/team';
import { createImageDataUri } from '@domain/photo/imageFormat';

import type { AppThunk } from '../store';

export type ExportThunk = AppThunk<Promise<ExportFailure | null>>;

export interface ExportRequest {
  format: ExportFormat;
  text: ExportText;
  /** Once it is aborted, the share sheet does not open. */
  signal: AbortSignal;
}

export function exportMatch(
  report: MatchReport,
  { format, text, signal }: ExportRequest,
): ExportThunk {
  return async (_dispatch, _getState, { services, storage }) => {
    const { match } = report;

    async function readDataUri({ photoUri }: Team): Promise<string | null> {
      const bytes = photoUri === null ? null : await storage.photos.readPhoto(photoUri);
      return bytes && createImageDataUri(bytes);
    }

    async function buildHtml(): Promise<string> {
      const photos = { home: await readDataUri(match.home), away: await readDataUri(match.away) };
      return buildMatchHtml(report, photos, text);
    }

    const content = format === 'csv' ? buildMatchCsv(report, services.system) : await buildHtml();
    return shareDocument(services, { format, fileStem: getMatchFileStem(match), content }, signal);
  };
}

export function exportResults(
  filter: ResultsFilter,
  { format, text, signal }: ExportRequest,
): ExportThunk {
  return (_dispatch, _getState, { services, storage, clock }) => {
    const matches = loadResults(storage.matches, filter);
    const content =
      format === 'csv'
        ? buildResultsCsv(matches, services.system)
        : buildResultsHtml(matches, filter, text);
    const fileStem = getResultsFileStem(filter, clock.getNowMs(), text);
    return shareDocument(services, { format, fileStem, content }, signal);
  };
}
