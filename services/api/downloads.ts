import { z } from 'zod';

import type { DownloadStatus } from '@/domain/downloads/manifest';

import { RequestError, type ApiClient } from './client';

/** A checksum becomes a file name on the device, so the response is validated. */
const downloadStatusSchema: z.ZodType<DownloadStatus> = z.discriminatedUnion('status', [
  z.object({ status: z.literal('preparing') }),
  z.object({
    status: z.literal('ready'),
    manifest: z.object({
      commentatorIds: z.array(z.string()),
      files: z
        .array(
          z.object({
            commentatorId: z.string().nullable(),
            sha256: z.hash('sha256'),
            byteCount: z.int().positive(),
          }),
        )
        .refine((files) => files.some((file) => file.commentatorId === null), 'the text file is missing'),
    }),
  }),
]);

export async function fetchDownloadStatus(
  client: ApiClient,
  bookId: string,
  commentatorIds: readonly string[],
  signal: AbortSignal,
): Promise<DownloadStatus> {
  const commentators = [...commentatorIds].sort().join(',');
  const response = await client.get<unknown>(`/books/${encodeURIComponent(bookId)}/download`, {
    params: commentators ? { commentators } : {},
    signal,
  });
  const { data, error } = downloadStatusSchema.safeParse(response.data);
  if (error) throw new RequestError('internal', `download status of ${bookId} is invalid: ${error.message}`);
  return data;
}

export function getDownloadFileUrl(client: ApiClient, sha256: string): string {
  return client.getUri({ url: `/downloads/${sha256}` });
}
