import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { CANVAS_SIZE, type Artwork, type Shape } from './artwork';

const RGB_COLOR_TYPE = 2;

function formatPaths(shapes: Shape[]): string {
  return shapes.map(({ fill, pathData }) => `<path fill="${fill}" d="${pathData}"/>`).join('');
}

export async function renderPng(page: Page, artwork: Artwork, pixelSize: number): Promise<Buffer> {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(`
    <svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" fill-rule="evenodd" style="position: fixed; inset: 0">
      ${formatPaths(artwork.background)}
      <g transform="scale(${artwork.foregroundScale})" transform-origin="center">
        ${formatPaths(artwork.foreground)}
      </g>
    </svg>`);
  return page.screenshot({ omitBackground: true });
}

export function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: RGB_COLOR_TYPE });
}
