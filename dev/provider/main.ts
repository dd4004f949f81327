import { resolve } from 'node:path';

import { serve } from '@hono/node-server';

import { createSampleReader, SAMPLE_DIRECTORY } from '@/dev/sample/library';

import { createProviderApp } from './app';
import { createDirectoryReader } from './corpus/Corpus';

// npm changes to the package's directory and reports the caller's in INIT_CWD.
const directory = resolve(process.env.INIT_CWD ?? '.', process.env.CORPUS_DIRECTORY || SAMPLE_DIRECTORY);
const readFile = directory === SAMPLE_DIRECTORY ? createSampleReader() : createDirectoryReader(directory);
const port = Number(process.env.MOCK_PROVIDER_PORT ?? 4101);

serve({ fetch: createProviderApp(readFile).fetch, hostname: '127.0.0.1', port }, () => {
  console.log(`Mock provider listening on http://127.0.0.1:${port}`);
});
