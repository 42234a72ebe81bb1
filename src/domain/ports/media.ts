export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  /** `base64` is an image scaled to at most 512 pixels a side. Its format is not guaranteed. */
  | { status: 'picked'; base64: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/** The margin on each side of a page. */
export const PDF_MARGIN_POINTS = 40;

export interface PdfRenderer {
  /**
   * Renders `html` on A4 pages and resolves to the path of a temporary file. On iOS the renderer
   * adds the margins. Elsewhere they come from the `@page` rule in `html`.
   */
  renderPdf(html: string): Promise<string>;
}

export interface ShareSheet {
  /** `path` must be inside the cache directory. Also resolves if the user cancels. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
