import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

const configFor = (APP_ENV) =>
  JSON.parse(
    execSync('npm run --silent expo -- config --type introspect --json', {
      env: { ...process.env, APP_ENV },
    }),
  );

/** Libraries add permissions of their own when the manifests are merged. */
const fromLibraries = Object.keys(dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(existsSync)
  .flatMap((manifest) =>
    [...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g)].map(
      ([, name]) => name,
    ),
  );

test('the released app asks only for the network, and turns cloud backup off', () => {
  const { name, _internal } = configFor('production');
  const { android, ios } = _internal.modResults;
  const { manifest } = android.manifest;
  const listed = manifest['uses-permission'].map(({ $ }) => $);
  const blocked = listed
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const asked = [...listed.map((entry) => entry['android:name']), ...fromLibraries].filter(
    (permission) => !blocked.includes(permission),
  );
  expect([name, ...new Set(asked)]).toEqual(['Slugmark', 'android.permission.INTERNET']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|Bonjour/.test(key))).toEqual(
    [],
  );
});

test('a development build has an identity of its own', () => {
  expect(configFor('')).toMatchObject({
    name: 'Slugmark Dev',
    ios: { bundleIdentifier: 'app.slugmark.dev' },
    android: { package: 'app.slugmark.dev' },
  });
});
