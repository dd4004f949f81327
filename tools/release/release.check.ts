// Builds what goes to the stores, as far as that needs no platform SDK, and checks what it contains.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';

import { TEST_LOGIN } from '@/dev/publisher/login';

import { exportBundles, listBundledSources, listPackageDirectories } from './bundles';

const EXPORT_DIRECTORY = 'output/release';
const PERMISSIVE_LICENSES = [
  '0BSD',
  'Apache-2.0',
  'BSD-2-Clause',
  'BSD-3-Clause',
  'CC0-1.0',
  'ISC',
  'MIT',
  'MIT AND OFL-1.1',
];

const readText = (path: string): string => readFileSync(path, 'latin1');

/** Lists the permissions of a manifest that match `isRemoved`; Android's merger drops the removed ones. */
function listAndroidPermissions(manifestPath: string, isRemoved: boolean): string[] {
  return [...readText(manifestPath).matchAll(/<uses-permission\s[^>]*?android\.permission\.(\w+)[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name ?? '');
}

describe('the release bundles', () => {
  let sources: string[];
  before(() => {
    exportBundles(EXPORT_DIRECTORY);
    sources = listBundledSources(EXPORT_DIRECTORY);
  });

  it('start from the production entry point', () => {
    assert.equal(sources.filter((source) => source === '/index.ts').length, 2);
  });

  it('contain nothing from dev/, test/ or tools/', () => {
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|tools)\/|\.test\.tsx?$/.test(source)),
      [],
    );
  });

  it('contain no test login', () => {
    const bundles = globSync(`${EXPORT_DIRECTORY}/**/*.hbc`).map(readText);

    assert.deepEqual(
      bundles.map((bundle) => bundle.includes(TEST_LOGIN.password)),
      [false, false],
    );
  });

  it('contain only packages with a permissive licence', () => {
    const packages = listPackageDirectories(sources).map(
      (directory) => JSON.parse(readText(`${directory}/package.json`)) as { name: string; license: string },
    );

    assert.deepEqual(
      packages.filter(({ license }) => !PERMISSIVE_LICENSES.includes(license)).map(({ name }) => name),
      [],
    );
  });

  it('contain no voice pack, which is GPL data', () => {
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/server/')),
      [],
    );
  });

  it('are refused for a server without HTTPS', () => {
    const { stderr } = spawnSync(
      'npx',
      ['expo', 'export', '--platform', 'ios', '--output-dir', 'output/refused'],
      {
        env: { ...process.env, EXPO_PUBLIC_API_URL: 'http://api.example.com' },
        encoding: 'utf8',
      },
    );

    assert.match(stderr, /a release needs an https:\/\/ address/);
  });
});

describe('the generated native projects', () => {
  before(() => void execFileSync('npx', ['expo', 'prebuild', '--no-install'], { stdio: 'inherit' }));

  it('ask on Android only for the permissions that the app uses', () => {
    const appManifestPath = 'android/app/src/main/AndroidManifest.xml';
    const libraryManifestPaths = globSync(
      '{modules/*,node_modules/*,node_modules/@*/*}/android/src/main/AndroidManifest.xml',
    );
    const removed = listAndroidPermissions(appManifestPath, true);
    const requested = [appManifestPath, ...libraryManifestPaths].flatMap((path) =>
      listAndroidPermissions(path, false),
    );

    assert.deepEqual([...new Set(requested)].filter((name) => !removed.includes(name)).sort(), [
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('ask on iOS only for the camera, and for the local network in a development build', () => {
    assert.deepEqual(readText('ios/Nekudot/Info.plist').match(/NS\w+UsageDescription/g), [
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('include an iOS privacy manifest that declares no tracking', () => {
    assert.match(readText('ios/Nekudot/PrivacyInfo.xcprivacy'), /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});
