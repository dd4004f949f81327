import { RequestError } from '@/services/api/client';

import type { DownloadFailure } from './types';

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string, cause?: unknown) {
    super(message, { cause });
    this.failure = failure;
  }
}

export function getFailure(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  // The transport's errors are wrapped, so any other error comes from the file store or the database.
  if (!(error instanceof RequestError)) return 'diskFull';
  if (error.code === 'offline' || error.code === 'timeout') return 'network';
  return error.code === 'no_text' || error.code === 'not_found' ? 'noText' : 'server';
}

export function isRetryable(failure: DownloadFailure): boolean {
  return failure === 'network' || failure === 'server' || failure === 'corruptFile';
}
