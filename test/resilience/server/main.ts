// Runs every *.check.ts file, or those whose name starts with the first argument. They share the mock provider,
// the mail catcher and a reference server, which meets no fault and so gives the right answers.
import { startMailCatcher } from '@/dev/publisher/mailCatcher';
import { SAMPLE_DIRECTORY } from '@/dev/sample/library';
import { startMockProvider } from '@/dev/stack/backend';
import { buildServer } from '@/dev/stack/cargo';
import { runCommand, TYPESCRIPT_ARGUMENTS } from '@/dev/stack/commands';
import { runScript } from '@/dev/stack/environment';
import { ProcessGroup } from '@/dev/stack/ProcessGroup';

import { Deployment } from './support/Deployment';

/** The files spend most of their time waiting, so all of them run at once. */
const TEST_ARGUMENTS = ['--test', '--test-reporter=spec', '--test-concurrency=8', '--test-timeout=180000'];

runScript(async () => {
  const executable = await buildServer('dev');
  const processes = new ProcessGroup();
  const reference = new Deployment();
  try {
    const [providerSettings, mailCatcher] = await Promise.all([
      startMockProvider(processes, SAMPLE_DIRECTORY),
      startMailCatcher(processes),
    ]);
    Object.assign(process.env, providerSettings, mailCatcher.settings, {
      SERVER_EXECUTABLE: executable,
      MAIL_INBOX_URL: mailCatcher.inboxUrl,
    });
    await reference.start();
    const env = { REFERENCE_URL: (await reference.startServer()).url };
    const pattern = `test/resilience/server/${process.argv[2] ?? ''}*.check.ts`;
    const args = [...TYPESCRIPT_ARGUMENTS, ...TEST_ARGUMENTS, pattern];
    process.exitCode = await runCommand(process.execPath, args, { env, signal: processes.signal });
  } finally {
    await reference.stop();
    await processes.stop();
  }
});
