import type { FileSystem } from '@domain/ports/fileSystem';
import type { Services } from '@domain/ports/services';

import { logError } from '../logError';
import { createTaskQueue } from '../taskQueue';

export type ExportFormat = 'csv' | 'pdf';

interface ExportDocument {
  format: ExportFormat;
  fileStem: string;
  /** CSV text, or the HTML of a PDF. */
  content: string;
}

/** The step that failed. */
export type ExportFailure = 'render' | 'write' | 'share';

const MIME_TYPES: Record<ExportFormat, string> = { csv: 'text/csv', pdf: 'application/pdf' };

/** Keeps the start-up cleanup from deleting a file that is being exported. */
const runExclusively = createTaskQueue();

/** Android's share provider can only read the cache. */
function getExportDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/exports`;
}

async function removeIfPresent(files: FileSystem, path: string): Promise<void> {
  if (await files.exists(path)) {
    await files.remove(path);
  }
}

/**
 * Writes the file and, unless `signal` was aborted meanwhile, opens the share sheet.
 * Resolves to null on success or cancellation.
 */
export async function shareDocument(
  { files, pdf, share, logger }: Services,
  { format, fileStem, content }: ExportDocument,
  signal: AbortSignal,
): Promise<ExportFailure | null> {
  const path = `${getExportDirectory(files)}/${fileStem}.${format}`;
  let step: ExportFailure = 'render';
  try {
    const renderedPath = format === 'pdf' ? await pdf.renderPdf(content) : null;
    step = 'write';
    await runExclusively(async () => {
      await files.createDirectory(getExportDirectory(files));
      await removeIfPresent(files, path);
      if (renderedPath === null) {
        await files.writeFile(path, content, 'utf8');
      } else {
        await files.moveFile(renderedPath, path);
      }
    });
    step = 'share';
    if (!signal.aborted) {
      await share.shareFile(path, MIME_TYPES[format]);
    }
    return null;
  } catch (error) {
    logError(logger, 'shareDocument', error);
    return step;
  }
}

/** Not called right after sharing, because the receiving app may not have read the file yet. */
export function deleteExportedFiles(files: FileSystem): Promise<void> {
  return runExclusively(() => removeIfPresent(files, getExportDirectory(files)));
}
