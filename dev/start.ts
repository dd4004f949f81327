import { TEST_LOGIN } from './publisher/login';
import { startBackend } from './stack/backend';
import { getDatabaseUrl } from './stack/database';
import { runScript } from './stack/environment';
import { buildExpoEnvironment, EXPO_CLI_PATH, PREVIEW_PROJECT_DIRECTORY } from './stack/expo';
import { assertPortFree, findLocalNetworkHost } from './stack/network';
import { DEVELOPMENT_PORTS } from './stack/ports';
import { getDatabaseSuffix, getTextSource } from './stack/textSource';

// Without a terminal nobody can open React Native DevTools, so Expo is told not to download them.
const HEADLESS_SETTINGS = { EXPO_UNSTABLE_HEADLESS: '1' };

runScript(async () => {
  await assertPortFree(DEVELOPMENT_PORTS.server, 'the server');
  await assertPortFree(DEVELOPMENT_PORTS.metro, 'Metro');
  await assertPortFree(DEVELOPMENT_PORTS.preview, 'the browser preview');

  const source = getTextSource();
  const databaseUrl = getDatabaseUrl(getDatabaseSuffix(source));
  const { apiUrl, mailInboxUrl, processes } = await startBackend({
    source,
    databaseUrl,
    host: '0.0.0.0',
    port: DEVELOPMENT_PORTS.server,
    profile: 'dev',
  });

  const phoneApiUrl =
    process.env.EXPO_PUBLIC_API_URL || `http://${findLocalNetworkHost()}:${DEVELOPMENT_PORTS.server}`;
  processes.start(
    'Metro',
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', `${DEVELOPMENT_PORTS.metro}`],
    {
      env: { ...buildExpoEnvironment(phoneApiUrl), ...(process.stdout.isTTY ? {} : HEADLESS_SETTINGS) },
      // This process gets the terminal, for its QR code and key commands.
      stdio: 'inherit',
    },
  );
  processes.start(
    'browser preview',
    process.execPath,
    [
      EXPO_CLI_PATH,
      'start',
      PREVIEW_PROJECT_DIRECTORY,
      '--web',
      '--localhost',
      '--port',
      `${DEVELOPMENT_PORTS.preview}`,
    ],
    {
      env: { ...buildExpoEnvironment(apiUrl), ...HEADLESS_SETTINGS, BROWSER: 'none' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const previewUrl = `http://localhost:${DEVELOPMENT_PORTS.preview}`;
  await processes.waitUntilReady(`${previewUrl}/status`);
  console.log(`
Browser preview  ${previewUrl} (the first visit builds it, which takes about a minute)
Server           ${apiUrl} (from a phone: ${phoneApiUrl})
Publisher        ${apiUrl}/publisher (${TEST_LOGIN.email}, password ${TEST_LOGIN.password})
Mail inbox       ${mailInboxUrl}
Texts            ${source.kind === 'mock' ? source.corpusDirectory : source.baseUrl}
Database         ${databaseUrl.host}${databaseUrl.pathname}
`);
  await processes.waitUntilStopped();
});
