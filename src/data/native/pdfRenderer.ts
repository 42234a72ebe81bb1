import type * as HtmlToPdf from 'react-native-html-to-pdf';

import { createTaskQueue } from '@data/taskQueue';
import { PDF_MARGIN_POINTS, type PdfRenderer } from '@domain/ports/media';

import { withTimeout } from './withTimeout';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** The defaults are an off-white background and 10 pt margins. Android ignores both options. */
const IOS_PAGE_OPTIONS = { bgColor: '#FFFFFF', padding: PDF_MARGIN_POINTS };

/** iOS never reports a failed load. Android's own timeout, 30 s, must expire first. */
const RENDER_TIMEOUT_MS = 35_000;

async function convertHtml(html: string): Promise<string> {
  // Loaded on first use, because the import creates a web view on iOS.
  const { generatePDF }: typeof HtmlToPdf = require('react-native-html-to-pdf');
  const conversion = generatePDF({ html, ...A4_SIZE_POINTS, ...IOS_PAGE_OPTIONS });
  const { filePath } = await withTimeout(conversion, RENDER_TIMEOUT_MS, 'generatePDF');
  return filePath;
}

export function createPdfRenderer(): PdfRenderer {
  // Android rejects a concurrent conversion, and iOS abandons the earlier one.
  const enqueueTask = createTaskQueue();
  return { renderPdf: html => enqueueTask(() => convertHtml(html)) };
}
