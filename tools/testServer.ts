import { prepareServer } from '@/dev/stack/backend';
import { MANIFEST_ARGUMENTS } from '@/dev/stack/cargo';
import { runCommand } from '@/dev/stack/commands';
import { getDatabaseUrl } from '@/dev/stack/database';
import { runScript } from '@/dev/stack/environment';

runScript(async () => {
  // SQLx creates a database for each test, but needs an existing one in which to record them.
  const databaseUrl = getDatabaseUrl('test');
  await prepareServer(databaseUrl, 'dev');
  process.exitCode = await runCommand('cargo', ['test', ...MANIFEST_ARGUMENTS, ...process.argv.slice(2)], {
    env: { DATABASE_URL: databaseUrl.href },
  });
});
