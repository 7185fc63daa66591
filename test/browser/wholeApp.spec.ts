import AxeBuilder from '@axe-core/playwright';

import { casePdf, expect, test } from './support';

/** Goes through every screen and sheet, and calls `visit` on each. */
async function tour(app, visit) {
  const show = async (...control) => {
    await app.tap(...control);
    await visit(control[0]);
  };
  await app.control('Import').waitFor();
  await visit('Empty Library');
  await show('Settings');
  await app.tap('Back');
  await app.pick(casePdf('locked'));
  await app.control('Back to Library').waitFor();
  await visit('Import failure');
  await app.tap('Back to Library');
  await app.tap('Try the sample script');
  await show('INT. TICKET OFFICE - CONTINUOUS');
  await show('Split at a line');
  await show('Page', 'tab');
  await show('Cancel');
  await app.confirm();
  await app.touchWords('MAYA,');
  await visit('Script View');
  await show('Scenes');
  await app.tap('Close');
  await show('Marks on this page');
  await show('Open Highlight: MAYA,');
  await app.tap('Close');
  await app.tap('Close');
  await show('Current category: Cast');
  await show('Edit categories');
  await show('Props');
  await app.tap('Close');
  await show('Add custom field');
  await app.tap('Close');
  await app.tap('Back');
  await show('Table');
  await show('Filter');
  await app.tap('Close');
  await show('By character', 'tab');
  await app.tap('Export');
  await show('PDF report', 'radio');
  for (const format of ['CSV', 'CSV per category', 'PDF report']) await app.share(format);
  for (let screens = 0; screens < 3; screens++) await app.tap('Back');
  await show('Actions for The Last Ferry');
}

test("no request leaves the app's origin", async ({ app, page, context, origin }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.reload();
  await tour(app, () => {});
  expect([...origins]).toEqual([origin]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`at 360×640 in ${colorScheme}, no screen has a serious axe finding or a small touch target`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 360, height: 640 });
    await page.emulateMedia({ colorScheme });
    const findings = [];
    await tour(app, async (screen) => {
      await page.waitForTimeout(500);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          findings.push(`${screen}: ${id} ${nodes[0].html}`);
      }
      const small = await page
        .locator(
          'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link], [role=menuitem]',
        )
        .filter({ visible: true })
        .evaluateAll((controls) =>
          controls
            .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
            .map((control) => control.ariaLabel ?? control.innerText),
        );
      findings.push(...small.map((name) => `${screen}: "${name}" is under 44 points`));
    });
    expect(findings).toEqual([]);
  });
}
