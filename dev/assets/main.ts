import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../node/chromium';
import { createAndroidImages } from './androidImages';
import { createArtworkVariants } from './artwork';
import { ANDROID_MAIN_DIRECTORY, type GeneratedFile } from './generatedFile';
import { createIosImages } from './iosImages';
import { createSoundFiles } from './sounds';

async function createImageFiles(): Promise<GeneratedFile[]> {
  const variants = createArtworkVariants(readFileSync('assets/brand/icon.svg', 'utf8'));
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    const androidImages = await createAndroidImages(page, variants);
    const iosImages = await createIosImages(page, variants);
    return [...androidImages, ...iosImages];
  } finally {
    await browser.close();
  }
}

async function generateAssets(): Promise<void> {
  const files = [...(await createImageFiles()), ...createSoundFiles()];
  for (const file of files) {
    mkdirSync(path.dirname(file.path), { recursive: true });
    writeFileSync(file.path, file.content);
  }
  // The Xcode project references assets/fonts. Android needs a copy in its own assets.
  cpSync('assets/fonts', `${ANDROID_MAIN_DIRECTORY}/assets/fonts`, { recursive: true });
  console.log(`Wrote ${files.length} files and copied the fonts.`);
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
