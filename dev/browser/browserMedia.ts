import type { FileSystem } from '@domain/ports/fileSystem';
import type { PdfRenderer, PhotoPicker, PhotoPickResult, ShareSheet } from '@domain/ports/media';
import { decodeBase64, encodeBase64 } from '@domain/text/bytes';

import { PDF_PATH } from '../relayProtocol';

const MAX_PHOTO_SIDE = 512;
const JPEG_QUALITY = 0.7;

/** Redrawing scales the photo and drops its metadata, as the phone's picker does. */
async function scalePhoto(file: File): Promise<PhotoPickResult> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const dataUri = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return { status: 'picked', base64: dataUri.slice(dataUri.indexOf(',') + 1) };
}

export function createFileInputPicker(isDenied: () => boolean): PhotoPicker {
  return {
    pickPhoto: source =>
      new Promise(resolve => {
        if (isDenied()) {
          resolve({ status: 'denied' });
          return;
        }
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          accept: 'image/*',
        });
        if (source === 'camera') {
          input.capture = 'environment';
        }
        input.oncancel = () => resolve({ status: 'cancelled' });
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(
            file ? scalePhoto(file).catch(() => ({ status: 'failed' })) : { status: 'cancelled' },
          );
        };
        input.click();
      }),
  };
}

export function createServerPdfRenderer(files: FileSystem): PdfRenderer {
  return {
    async renderPdf(html) {
      const response = await fetch(PDF_PATH, { method: 'POST', body: html });
      if (!response.ok) {
        throw new Error(`PDF request failed: status=${response.status}`);
      }
      const path = `${files.cacheDirectory}/${crypto.randomUUID()}.pdf`;
      await files.writeFile(
        path,
        encodeBase64(new Uint8Array(await response.arrayBuffer())),
        'base64',
      );
      return path;
    },
  };
}

export function createDownloadShareSheet(files: FileSystem): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const bytes = new Uint8Array(decodeBase64(await files.readFile(path, 'base64')));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
