// Remakes the sample script, the icon and the splash mark in assets/: npm run assets
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { ICON_GROUND } from '@/app.config';

import { chromiumOptions } from '../chromium';
import { LETTER_WIDTH, pdfOf, type SetText, typeset } from '../typeset';

const HIGHLIGHTER = '#FFD84D';

const centred = (text: string, y: number, isBold?: boolean): SetText => ({
  text,
  x: (612 - LETTER_WIDTH * text.length) / 2,
  y,
  isBold,
});

async function makeSample(): Promise<void> {
  const cover = [
    centred('THE LAST FERRY', 280, true),
    centred('A sample script for Slugmark', 328),
    centred('Shooting draft', 640),
  ];
  const pages = typeset(readFileSync('tools/assets/theLastFerry.txt', 'utf8'));
  writeFileSync('assets/sample.pdf', await pdfOf([cover, ...pages]));
}

/** A scene heading under a stroke of highlighter, above two lines of action. */
function iconHtml(ground: string, scale: number): string {
  const font = readFileSync(
    require.resolve('@expo-google-fonts/courier-prime/700Bold/CourierPrime_700Bold.ttf'),
    'base64',
  );
  return `<style>@font-face { font-family: Slug; src: url(data:font/ttf;base64,${font}) } body { margin: 0; background: ${ground} }</style>
<svg viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">
  <path d="M-356 -232 L392 -276 L360 44 L-392 84 Z" fill="${HIGHLIGHTER}" stroke="${HIGHLIGHTER}" stroke-width="28" stroke-linejoin="round"/>
  <text x="26" y="-6" text-anchor="middle" font-family="Slug" font-size="300" letter-spacing="-14" fill="${ICON_GROUND}">INT.</text>
  <path d="M-296 196 H296 M-296 290 H90" stroke="white" stroke-opacity="0.85" stroke-width="42" stroke-linecap="round"/>
</g></svg>`;
}

async function makeIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await page.setContent(iconHtml(ICON_GROUND, 1));
  await page.screenshot({ path: 'assets/icon.png' });
  // Android crops an adaptive icon to its middle.
  await page.setContent(iconHtml('transparent', 0.6));
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
  await browser.close();
}

void Promise.all([makeSample(), makeIcons()]);
