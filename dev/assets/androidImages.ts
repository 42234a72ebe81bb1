import type { Page } from '@playwright/test';

import {
  CANVAS_CENTER,
  CANVAS_SIZE,
  LAUNCH_LOGO_SIZE,
  type Artwork,
  type ArtworkVariants,
  type Shape,
} from './artwork';
import { ANDROID_RESOURCE_DIRECTORY, type GeneratedFile } from './generatedFile';
import { renderPng } from './renderPng';

const ADAPTIVE_LAYER_SIZE_DP = 108;
const LEGACY_ICON_PIXEL_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

function formatPath({ fill, pathData }: Shape): string {
  return `<path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${pathData}" />`;
}

function createVectorDrawable(name: string, artwork: Artwork, sizeDp: number): GeneratedFile {
  const scale = artwork.foregroundScale.toFixed(4);
  const lines = [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Generated from assets/brand/icon.svg by `npm run assets`. -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${sizeDp}dp" android:height="${sizeDp}dp"`,
    `    android:viewportWidth="${CANVAS_SIZE}" android:viewportHeight="${CANVAS_SIZE}">`,
    ...artwork.background.map(shape => `    ${formatPath(shape)}`),
    `    <group android:pivotX="${CANVAS_CENTER}" android:pivotY="${CANVAS_CENTER}"`,
    `        android:scaleX="${scale}" android:scaleY="${scale}">`,
    ...artwork.foreground.map(shape => `        ${formatPath(shape)}`),
    '    </group>',
    '</vector>',
  ];
  return {
    path: `${ANDROID_RESOURCE_DIRECTORY}/drawable/${name}.xml`,
    content: `${lines.join('\n')}\n`,
  };
}

export async function createAndroidImages(
  page: Page,
  variants: ArtworkVariants,
): Promise<GeneratedFile[]> {
  const { adaptiveForeground, adaptiveMonochrome, round, roundedSquare } = variants;
  const files = [
    createVectorDrawable('ic_launcher_foreground', adaptiveForeground, ADAPTIVE_LAYER_SIZE_DP),
    createVectorDrawable('ic_launcher_monochrome', adaptiveMonochrome, ADAPTIVE_LAYER_SIZE_DP),
    createVectorDrawable('launch_logo', round, LAUNCH_LOGO_SIZE),
  ];

  // Android 7 has no adaptive icons.
  for (const [density, pixelSize] of Object.entries(LEGACY_ICON_PIXEL_SIZES)) {
    const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    files.push(
      {
        path: `${directory}/ic_launcher.png`,
        content: await renderPng(page, roundedSquare, pixelSize),
      },
      {
        path: `${directory}/ic_launcher_round.png`,
        content: await renderPng(page, round, pixelSize),
      },
    );
  }
  return files;
}
