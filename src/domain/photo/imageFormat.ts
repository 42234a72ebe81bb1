import { encodeBase64, encodeHex } from '@domain/text/bytes';

export interface ImageFormat {
  extension: string;
  mimeType: string;
}

const FORMAT_SIGNATURES: [hexPattern: RegExp, format: ImageFormat][] = [
  [/^ffd8ff/, { extension: 'jpg', mimeType: 'image/jpeg' }],
  [/^89504e470d0a1a0a/, { extension: 'png', mimeType: 'image/png' }],
  [/^47494638/, { extension: 'gif', mimeType: 'image/gif' }],
  [/^52494646.{8}57454250/, { extension: 'webp', mimeType: 'image/webp' }],
];

/** Reads the format from the content, because pickers mislabel it. Null if it is unsupported. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const headerHex = encodeHex(bytes.slice(0, 12));
  return FORMAT_SIGNATURES.find(([pattern]) => pattern.test(headerHex))?.[1] ?? null;
}

export function createImageDataUri(bytes: Uint8Array): string | null {
  const format = detectImageFormat(bytes);
  return format && `data:${format.mimeType};base64,${encodeBase64(bytes)}`;
}
