import { Hono } from 'hono';

import { Corpus } from './corpus/Corpus';
import type { ReadCorpusFile } from './corpus/types';
import { expandIndexRecord, getBook, serializeTableOfContents } from './endpoints/catalog';
import { buildLinkIndex, describeLinks } from './endpoints/links';
import { listShapes } from './endpoints/shape';
import { describeText } from './endpoints/texts';
import { describeVersions } from './endpoints/versions';
import { ProviderError, rejectUnsupportedValue } from './ProviderError';
import { parseRef } from './refs';

/** Creates the part of Sefaria's HTTP API that the server uses, over the corpus behind `readFile`. */
export function createProviderApp(readFile: ReadCorpusFile): Hono {
  const corpus = new Corpus(readFile);
  const linkIndex = buildLinkIndex(corpus);
  const tableOfContents = serializeTableOfContents(corpus);
  const app = new Hono({ strict: false });

  app.get('/api/index', (context) =>
    context.body(tableOfContents, 200, { 'Content-Type': 'application/json; charset=utf-8' }),
  );
  app.get('/api/v2/raw/index/:title', (context) =>
    context.json(getBook(corpus, context.req.param('title')).record),
  );
  for (const path of ['/api/index/:title', '/api/v2/index/:title'] as const) {
    app.get(path, (context) =>
      context.json(expandIndexRecord(corpus, getBook(corpus, context.req.param('title')))),
    );
  }
  app.get('/api/shape/:title{.+}', (context) =>
    context.json(listShapes(corpus, context.req.param('title'), context.req.query('dependents') === '1')),
  );
  app.get('/api/texts/versions/:ref{.+}', (context) =>
    context.json(describeVersions(corpus, context.req.param('ref'))),
  );
  app.get('/api/v3/texts/:ref{.+}', (context) =>
    context.json(
      describeText(corpus, context.req.param('ref'), {
        selectors: context.req.queries('version') ?? ['primary'],
        returnFormat: context.req.query('return_format'),
        fillInMissingSegments: context.req.query('fill_in_missing_segments'),
      }),
    ),
  );
  app.get('/api/links/:ref{.+}', (context) => {
    rejectUnsupportedValue('with_text', context.req.query('with_text'), '0');
    const categories = context.req.queries('category') ?? context.req.query('categories')?.split(',') ?? [];
    return context.json(describeLinks(linkIndex, parseRef(corpus, context.req.param('ref')), categories));
  });

  app.onError((error, context) => {
    if (error instanceof ProviderError) return context.json({ error: error.message }, error.status);
    console.error(error);
    return context.json({ error: error.message }, 500);
  });
  return app;
}
