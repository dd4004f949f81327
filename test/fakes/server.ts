import { AxiosError } from 'axios';

import { createApiClient } from '@/services/api/client';

import { buildAliasCatalog } from './aliases';

/** Answers the app's real API client from `library`, in place of the network. */
export function createFakeServer(library) {
  const server = {
    api: createApiClient('http://server.test'),
    library,
    /** One of `online`, `offline` and `unresponsive`, or an error code with which every request is refused. */
    mode: 'online',
    requestPaths: [],
    responseHeaders: {},
  };

  function findBody({ url, params }) {
    const [, resource, id] = url.split('/');
    if (resource === 'aliases') return buildAliasCatalog(library.catalog, library.contents);
    if (resource === 'books') return id ? library.contents[id] : library.catalog;
    const section = library.sections[id];
    const commentatorIds = params.commentators?.split(',') ?? [];
    return (
      section && {
        ...section,
        commentaries: section.commentaries.filter(({ commentatorId }) =>
          commentatorIds.includes(commentatorId),
        ),
      }
    );
  }

  server.api.defaults.adapter = async (config) => {
    server.requestPaths.push(config.url);
    if (server.mode === 'unresponsive') return new Promise(() => {});
    if (server.mode === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const body = findBody(config);
    if (server.mode === 'online' && body)
      return { status: 200, headers: server.responseHeaders, config, data: JSON.stringify(body) };
    const data = JSON.stringify({
      code: server.mode === 'online' ? 'not_found' : server.mode,
      message: 'refused',
    });
    throw new AxiosError('refused', AxiosError.ERR_BAD_RESPONSE, config, null, {
      status: 503,
      headers: {},
      config,
      data,
    });
  };
  return server;
}
