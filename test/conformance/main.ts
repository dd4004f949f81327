// Runs every *.conformance.ts file, or those whose name starts with the first argument, against one server.
import { availableParallelism } from 'node:os';

import { runWithTemporaryBackend } from '@/dev/stack/backend';
import { runCommand, TYPESCRIPT_ARGUMENTS } from '@/dev/stack/commands';
import { getSharedCorpusDirectory, runScript } from '@/dev/stack/environment';

runScript(async () => {
  const pattern = `test/conformance/${process.argv[2] ?? ''}*.conformance.ts`;
  await runWithTemporaryBackend(
    { corpusDirectory: getSharedCorpusDirectory() },
    async ({ apiUrl, processes }) => {
      const args = [
        ...TYPESCRIPT_ARGUMENTS,
        '--test',
        '--test-reporter=spec',
        `--test-concurrency=${availableParallelism()}`,
        pattern,
      ];
      process.exitCode = await runCommand(process.execPath, args, {
        env: { API_URL: apiUrl },
        signal: processes.signal,
      });
    },
  );
});
