import { resolve } from 'node:path';

import { serve } from '@hono/node-server';

import { createProviderApp } from './app';
import { createDirectoryReader } from './corpus/Corpus';

const directory = resolve(process.env.INIT_CWD ?? '.', process.env.CORPUS_DIRECTORY ?? 'dev/sample');
const port = Number(process.env.MOCK_PROVIDER_PORT ?? 4101);

serve(
  { fetch: createProviderApp(createDirectoryReader(directory)).fetch, hostname: '127.0.0.1', port },
  () => {
    console.log(`Mock provider listening on http://127.0.0.1:${port}`);
  },
);
