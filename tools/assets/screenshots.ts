// Retakes the README's pictures of the sample script: npm run screenshots
import { chromium } from '@playwright/test';

import { chromiumOptions, PHONE } from '../chromium';
import { App } from '../driver/App';
import { serveWebBuild } from '../driver/serve';

const MARKS = [
  ['Grip/Electric', 'Highlight', 'CRANE', 'SHOT', '1800'],
  ['Set Dressing', 'Underline', 'Lobster', 'pump,', '340'],
  ['VFX', 'Highlight', 'new', 'bridge,', '6500'],
  ['Set Dressing', 'Highlight', 'kerosene', 'heater', '45'],
  ['Makeup/Hair', 'Highlight', 'burn', 'scar', '220', 'Silicone piece, one for each day'],
  ['Props', 'Highlight', 'brass', 'punch', '60'],
  ['Wardrobe', 'Highlight', 'yellow', 'oilskin', '180'],
];

async function main(): Promise<void> {
  const { url, server } = await serveWebBuild();
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage(PHONE);
  const app = new App(page);
  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(600);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.goto(url);
  await app.tap('Try the sample script');
  await app.control('Confirm').waitFor();
  await shoot('review');
  await app.confirm();
  for (const [category, tool, first, last, cost, note = ''] of MARKS) {
    await app.chooseCategory(category);
    await app.tap(tool);
    await app.touchWords(first, last);
    await app.touchWords(first);
    await app.fill({ Note: note, 'Unit cost': cost });
    await app.tap('Close');
  }
  await shoot('script');
  await app.touchWords('scar');

  await shoot('sheet');
  await app.tap('Table');
  await app.tap('Group');
  await app.tap('Category', 'radio');
  await shoot('table');
  await browser.close();
  server.close();
}

void main();
