import type { ApiError, Approval } from '@/domain/library/types';
import type { FileUploader, UploadRequest } from '@/services/device/fileUploader';

import { RequestError, type ApiClient } from './client';

export async function fetchApproval(client: ApiClient, scanId: string): Promise<Approval> {
  const response = await client.get<Approval>(`/books/${encodeURIComponent(scanId)}/approval`);
  return response.data;
}

/** Posts a multipart body that is stored in a file. A refusal rejects with a `RequestError`. */
export async function postScan(
  client: ApiClient,
  uploader: FileUploader,
  request: Omit<UploadRequest, 'url'>,
): Promise<Approval> {
  const { status, body } = await uploader.uploadFile({ ...request, url: client.getUri({ url: '/scans' }) });
  // A proxy in front of the server answers this status with a page of its own.
  if (status === 413) throw new RequestError('limit_exceeded', 'POST /scans was refused with status 413');
  if (status < 300) return JSON.parse(body) as Approval;
  const { code, message } = JSON.parse(body) as ApiError;
  throw new RequestError(code, `POST /scans failed with status ${status}: ${message}`);
}
