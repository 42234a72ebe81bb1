import type { Page } from '@playwright/test';

import { LAUNCH_LOGO_SIZE, type Artwork, type ArtworkVariants } from './artwork';
import { IOS_CATALOG_DIRECTORY, type GeneratedFile } from './generatedFile';
import { removeAlphaChannel, renderPng } from './renderPng';

const APP_ICON_SLOTS = [
  { idiom: 'iphone', pointSizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', pointSizes: [20, 29, 40], scales: [1, 2] },
  { idiom: 'ipad', pointSizes: [76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', pointSizes: [1024], scales: [1] },
].flatMap(({ idiom, pointSizes, scales }) =>
  pointSizes.flatMap(pointSize => scales.map(scale => ({ idiom, pointSize, scale }))),
);

interface CatalogImage {
  entry: { filename: string; idiom: string; scale: string; size?: string };
  png: Buffer;
}

function createImageSet(name: string, images: CatalogImage[]): GeneratedFile[] {
  const directory = `${IOS_CATALOG_DIRECTORY}/${name}`;
  const contents = {
    images: images.map(image => image.entry),
    info: { author: 'xcode', version: 1 },
  };
  return [
    { path: `${directory}/Contents.json`, content: `${JSON.stringify(contents, null, 2)}\n` },
    ...images.map(({ entry, png }) => ({ path: `${directory}/${entry.filename}`, content: png })),
  ];
}

async function renderAppIcons(page: Page, artwork: Artwork): Promise<CatalogImage[]> {
  const images: CatalogImage[] = [];
  for (const { idiom, pointSize, scale } of APP_ICON_SLOTS) {
    images.push({
      entry: {
        filename: `${idiom}-${pointSize}@${scale}x.png`,
        idiom,
        scale: `${scale}x`,
        size: `${pointSize}x${pointSize}`,
      },
      // App Store Connect rejects an icon that has an alpha channel.
      png: removeAlphaChannel(await renderPng(page, artwork, pointSize * scale)),
    });
  }
  return images;
}

async function renderLaunchLogos(page: Page, artwork: Artwork): Promise<CatalogImage[]> {
  const images: CatalogImage[] = [];
  for (const scale of [1, 2, 3]) {
    images.push({
      entry: { filename: `logo@${scale}x.png`, idiom: 'universal', scale: `${scale}x` },
      png: await renderPng(page, artwork, LAUNCH_LOGO_SIZE * scale),
    });
  }
  return images;
}

export async function createIosImages(
  page: Page,
  variants: ArtworkVariants,
): Promise<GeneratedFile[]> {
  return [
    ...createImageSet('AppIcon.appiconset', await renderAppIcons(page, variants.square)),
    ...createImageSet('LaunchLogo.imageset', await renderLaunchLogos(page, variants.round)),
  ];
}
