import { buildMatchCsv, buildResultsCsv } from '@data/export/csv';
import { shareDocument, type ExportFailure, type ExportFormat } from '@data/export/exportFiles';
import type { ExportText } from '@data/export/exportText';
import { getMatchFileStem, getResultsFileStem } from '@data/export/fileNames';
import { buildMatchHtml } from '@data/export/matchHtml';
import { buildResultsHtml } from '@data/export/resultsHtml';
import type { MatchReport } from '@domain/match/report';
import type { SportKey } from '@domain/match/rules';
import type { Team } from '@domain/match/team';
import { createImageDataUri } from '@domain/photo/imageFormat';

import type { AppThunk } from '../store';

export type ExportThunk = AppThunk<Promise<ExportFailure | null>>;

export function exportMatch(
  report: MatchReport,
  format: ExportFormat,
  text: ExportText,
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

    const content = format === 'csv' ? buildMatchCsv(report) : await buildHtml();
    return shareDocument(services, { format, fileStem: getMatchFileStem(match), content });
  };
}

/** Exports the finished matches of `sport`, or of every sport if it is null. */
export function exportResults(
  sport: SportKey | null,
  format: ExportFormat,
  text: ExportText,
): ExportThunk {
  return (_dispatch, _getState, { services, storage, clock }) => {
    const matches = storage.matches
      .loadMatches(storage.matches.listEntries(sport))
      .filter(match => match.state === 'finished');
    const content = format === 'csv' ? buildResultsCsv(matches) : buildResultsHtml(matches, text);
    const fileStem = getResultsFileStem(clock.getNowMs(), sport);
    return shareDocument(services, { format, fileStem, content });
  };
}
