// Playwright's web server: the exported preview, in front of the real server and the sample library.
import { once } from 'node:events';
import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { SAMPLE_DIRECTORY } from '@/dev/sample/library';

import { runWithTemporaryBackend, type Backend } from './backend';
import { runCommand } from './commands';
import { runScript, SetupError } from './environment';
import { buildExpoEnvironment, EXPO_CLI_PATH, PREVIEW_PROJECT_DIRECTORY } from './expo';
import { assertPortFree, LOOPBACK_HOST } from './network';
import { BROWSER_TEST_PORTS } from './ports';

const EXPORT_DIRECTORY = join(PREVIEW_PROJECT_DIRECTORY, 'dist');

async function servePreview({ apiUrl, processes }: Backend): Promise<void> {
  const exitCode = await runCommand(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: buildExpoEnvironment(apiUrl),
    signal: processes.signal,
  });
  if (exitCode !== 0) throw new SetupError(`expo export of the preview failed with exit code ${exitCode}.`);

  const app = new Hono()
    .use(serveStatic({ root: EXPORT_DIRECTORY }))
    .get('*', serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }));
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: BROWSER_TEST_PORTS.preview });
  try {
    await processes.waitUntilStopped();
  } finally {
    await once(server.close(), 'close');
  }
}

runScript(async () => {
  await assertPortFree(BROWSER_TEST_PORTS.server, "the browser tests' server");
  await runWithTemporaryBackend(
    {
      corpusDirectory: SAMPLE_DIRECTORY,
      port: BROWSER_TEST_PORTS.server,
      settings: { TRAIN_VOWELIZER: 'true' },
    },
    servePreview,
  );
});
