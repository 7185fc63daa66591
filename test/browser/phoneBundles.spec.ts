import { readdirSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { webViewConnector } from '@/features/core/pdf/device/webViewBridge';
import { createTextEngine } from '@/features/core/pdf/textEngine';
import { readPages } from '@/features/importing/readPages';
import { generatedScript } from '@/tools/bench/generatedScript';

import { readPdf } from '../support/readPdf';
import { memoryFiles } from '../support/services';

const exported = (folder, ending) =>
  `build/phones/${folder}/${readdirSync(`build/phones/${folder}`).find((name) => name.endsWith(ending))}`;

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the device services, and nothing from dev/, test/ or tools/`, () => {
    const { sources } = JSON.parse(
      readFileSync(exported(`_expo/static/js/${platform}`, '.map'), 'utf8'),
    );
    const own = sources.filter((source) => !source.includes('node_modules'));
    expect(own).toContain('/features/core/deviceServices.ts');
    expect(own.filter((source) => /^\/(dev|test|tools)\/|wasm\.generated/.test(source))).toEqual(
      [],
    );
  });
}

/** Stands in for the WebView's message bridge, in Expo's protocol. */
async function mountReader(page, { exchange }) {
  await page.exposeFunction('toApp', async (message) => {
    const { type, data } = JSON.parse(message);
    if (type !== '$$native_action') return;
    const detail = JSON.stringify({
      type: '$$native_action_result',
      data: { ...data, args: [], result: await exchange(...data.args) },
    });
    await page.evaluate(
      (json) => dispatchEvent(new CustomEvent('$$dom_event', { detail: JSON.parse(json) })),
      detail,
    );
  });
  await page.addInitScript(() => {
    window.ReactNativeWebView = {
      postMessage: (message) => void window.toApp(message),
      injectedObjectJson: () =>
        JSON.stringify({
          EXPO_DOM_HOST_OS: 'ios',
          initialProps: { names: ['exchange'], props: {} },
        }),
    };
  });
  await page.goto(pathToFileURL(exported('www.bundle', '.html')).href);
}

async function readOnPhone(page, bytes) {
  const files = memoryFiles({ picked: bytes });
  await files.copyIn('picked', 'script.pdf');
  const engine = createTextEngine(
    files,
    webViewConnector((reader) => {
      void mountReader(page, reader);
      return () => {};
    }),
    1,
  );
  return readPages(engine, 'script.pdf');
}

test("the phone's reader, loaded from file://, takes a PDF in chunks and gives the text that Node does", async ({
  page,
}) => {
  const schemes = new Set();
  page.on('request', (request) => schemes.add(new URL(request.url()).protocol));
  const pdf = await PDFDocument.load(await generatedScript(25, 1));
  pdf.context.register(pdf.context.stream(Buffer.alloc(5_000_000, 'ballast')));
  const bytes = await pdf.save();

  const pages = await readOnPhone(page, bytes);
  expect(pages).toEqual(await readPdf(bytes));
  expect(pages[24].lines[0].text).toBe('25.');
  expect([...schemes]).toEqual(['file:']);
});

test("the phone's reader names a locked file as locked", async ({ page }) => {
  await expect(
    readOnPhone(page, readFileSync('test/fixtures/cases/locked.pdf')),
  ).rejects.toMatchObject({ failure: 'locked' });
});

test("without WebAssembly, as in Lockdown Mode, the phone's reader says that it cannot start", async ({
  page,
}) => {
  await page.addInitScript(() => delete window.WebAssembly);
  await expect(readOnPhone(page, readFileSync('assets/sample.pdf'))).rejects.toMatchObject({
    failure: 'unavailable',
  });
});
