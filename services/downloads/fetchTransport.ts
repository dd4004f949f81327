import type { Transport } from './types';

type StreamingFetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal; credentials: 'omit' },
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

/** `fetchResponse` must stream the body, so that the bytes that arrive before a lost connection are kept. */
export function createFetchTransport(fetchResponse: StreamingFetch): Transport {
  return {
    async requestRange(url, headers, signal) {
      const response = await fetchResponse(url, { headers, signal, credentials: 'omit' });
      const reader = response.body?.getReader();
      return {
        status: response.status,
        contentRange: response.headers.get('Content-Range'),
        readChunk: async () => (await reader?.read())?.value,
      };
    },
  };
}
