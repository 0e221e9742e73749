import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { LAUNCH_OPTIONS } from '../e2e/support/browser';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';

interface IconVariant {
  source: 'artwork' | 'monochrome' | 'notification';
  /** The width of the source as a fraction of the image's. */
  scale: number;
  /** A CSS background. Without one, the image is transparent. */
  background?: string;
  isRound?: boolean;
  sizePixels?: number;
}

const SOURCE_DIRECTORY = path.join(__dirname, '../src/assets/icons');
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'generated');

/** Android launchers may mask all but the central 66 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 64 / 108;

const VARIANTS: Record<string, IconVariant> = {
  'ios-light': { source: 'artwork', scale: 0.94, background: LIGHT_COLORS.inversePrimary },
  'ios-dark': { source: 'artwork', scale: 0.94, background: DARK_COLORS.primaryContainer },
  'ios-tinted': { source: 'monochrome', scale: 0.94, background: 'black' },
  'android-foreground': { source: 'artwork', scale: ADAPTIVE_SCALE },
  'android-monochrome': { source: 'monochrome', scale: ADAPTIVE_SCALE * 0.85 },
  'android-notification': { source: 'notification', scale: 1, sizePixels: 96 },
  'google-play': {
    source: 'artwork',
    scale: 0.94,
    background: LIGHT_COLORS.inversePrimary,
    sizePixels: 512,
  },
  'splash-light': {
    source: 'artwork',
    scale: 0.84,
    background: LIGHT_COLORS.illustrationBackground,
    isRound: true,
  },
  'splash-dark': {
    source: 'artwork',
    scale: 0.84,
    background: DARK_COLORS.illustrationBackground,
    isRound: true,
  },
};

async function renderIcon(page: Page, name: string, variant: IconVariant): Promise<void> {
  const { source, scale, background = 'none', isRound = false, sizePixels = 1024 } = variant;
  const svg = await readFile(path.join(SOURCE_DIRECTORY, `${source}.svg`), 'utf8');
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(`
    <style>
      body { margin: 0; }
      main {
        display: grid;
        place-items: center;
        height: 100vh;
        background: ${background};
        border-radius: ${isRound ? '50%' : '0'};
      }
      svg { width: ${scale * 100}%; }
    </style>
    <main>${svg}</main>
  `);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
}

async function main(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const [name, variant] of Object.entries(VARIANTS)) {
      await renderIcon(page, name, variant);
    }
  } finally {
    await browser.close();
  }
}

void main();
