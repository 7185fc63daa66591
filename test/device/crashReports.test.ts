import { createTransport } from '@sentry/core';
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { createSentryReporter } from '@/features/core/crash/sentryReporter';

import { memoryRepository } from '../support/memoryRepository';
import { openedProject } from '../support/scripts';

const SECRET = 'Rosebud';

/** The real SDK, with the last step before the network replaced. */
function reporter({ dsn = 'https://key@sentry.invalid/1', isReachable = true } = {}) {
  const bodies = [];
  const transport = (options) =>
    createTransport(options, async ({ body }) => {
      bodies.push(String(body));
      if (!isReachable) throw new Error('Network request failed');
      return { statusCode: 200 };
    });
  return {
    ...createSentryReporter({ dsn, transport }),
    sent: async () => (await Sentry.getClient()?.flush(2000), bodies),
  };
}

test('nothing starts without both a DSN and the switch', () => {
  reporter({ dsn: '' }).setEnabled(true);
  reporter().setEnabled(false);
  expect(Sentry.getClient()).toBeUndefined();
});

test('a secret in a file name, a note or the script never leaves the device', async () => {
  const { setEnabled, captureError, sent } = reporter();
  ErrorUtils.setGlobalHandler(() => {});
  setEnabled(true);
  const { mark, store } = await openedProject(
    `#1 INT. ${SECRET.toUpperCase()} - DAY\n\nSnow falls.`,
    memoryRepository(),
  );
  const { note } = mark(100, { note: `${SECRET}\n    at ${SECRET} (${SECRET}.js:1:2)` });
  Sentry.addBreadcrumb({ message: note });
  Sentry.setExtra('scenes', store.getState().scenes);

  captureError(new TypeError(`Could not read file:///inbox/${SECRET}.pdf`));
  captureError(
    Object.assign(new Error(`Failed query, params: ${note}`, { cause: new Error(note) }), {
      name: SECRET,
    }),
  );
  captureError(store.getState().scenes[0]);
  captureError(note);
  await ErrorUtils.getGlobalHandler()(new RangeError(store.getState().scenes[0].heading), true);

  const bodies = await sent();
  expect(bodies).toHaveLength(5);
  expect(bodies.join()).not.toMatch(new RegExp(SECRET, 'i'));
  const event = JSON.parse(bodies[0].split('\n')[2]);
  expect(Object.keys(event).sort()).toEqual([
    'contexts',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
  expect(event.contexts.os.name).toBe(Platform.OS);
  expect(event.exception.values).toEqual([
    {
      type: 'TypeError',
      stacktrace: {
        frames: expect.arrayContaining([
          expect.objectContaining({ filename: 'app:///crashReports.test.ts' }),
        ]),
      },
    },
  ]);
});

test('an unreachable Sentry is tried once and in silence, and the switch stops reports', async () => {
  const { setEnabled, captureError, sent } = reporter({ isReachable: false });
  setEnabled(true);
  captureError(new Error('first'));
  expect(await sent()).toHaveLength(1);
  setEnabled(false);
  await ErrorUtils.getGlobalHandler()(new Error('second'), false);
  expect(await sent()).toHaveLength(1);
});
