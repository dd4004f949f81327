import { hash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { REPOSITORY_ROOT } from './environment';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const PREVIEW_PROJECT_DIRECTORY = join(REPOSITORY_ROOT, 'dev');

/** Returns the environment of an Expo command whose bundle calls the server at `apiUrl`. */
export function buildExpoEnvironment(apiUrl: string): Record<string, string> {
  // Metro caches modules with EXPO_PUBLIC values inlined, under TMPDIR, so each value gets its own cache.
  const cacheDirectory = join(tmpdir(), `nekudot-metro-${hash('sha256', apiUrl).slice(0, 8)}`);
  mkdirSync(cacheDirectory, { recursive: true });
  return { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: cacheDirectory, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
}
