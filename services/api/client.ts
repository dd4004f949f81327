import { AxiosError, create, type AxiosInstance } from 'axios';

import { API_TIMEOUT_MS } from '@/constants/config';
import type { ApiError } from '@/domain/library/types';
import { isScanId } from '@/domain/scans/scan';

export type ApiClient = AxiosInstance;
export type RequestErrorCode = ApiError['code'] | 'offline' | 'timeout';

export class RequestError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Creates the client for the server at `baseUrl`. Every failure rejects with a `RequestError`. */
export function createApiClient(baseUrl: string): ApiClient {
  const client = create({
    baseURL: baseUrl,
    timeout: API_TIMEOUT_MS,
    withCredentials: false,
    responseType: 'json',
    // A captive portal answers 200 with HTML, which must fail instead of being cached as text.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, (error: AxiosError<Partial<ApiError> | null>) => {
    const cause = error.response?.data?.message ?? error.message;
    throw new RequestError(getErrorCode(error), `request to ${baseUrl}${error.config?.url} failed: ${cause}`);
  });
  return client;
}

function getErrorCode(error: AxiosError<Partial<ApiError> | null>): RequestErrorCode {
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (error.response) return error.response.data?.code ?? 'internal';
  return error.code === AxiosError.ERR_BAD_RESPONSE ? 'internal' : 'offline';
}

export function isOfflineError(error: Error | null): boolean {
  return error instanceof RequestError && error.code === 'offline';
}

/** A scan exists only on the phone, and its id must not reach the server unless the user has sent it. */
export function rejectScanId(id: string): void {
  if (isScanId(id)) throw new RequestError('not_found', `${id} is not on this phone`);
}
