import { hash, randomBytes, randomUUID } from 'node:crypto';

import type { SampleScan } from '@/dev/publisher/samples';
import { buildScanForm } from '@/dev/publisher/scanUpload';
import type { components } from '@/domain/api.generated';

import { requireVariable } from './Deployment';
import { waitUntil } from './polling';

export interface Answer {
  status: number;
  body: Record<string, unknown>;
}

/** Rejects unless the response is JSON. */
export async function fetchAnswer(url: string, options?: RequestInit): Promise<Answer> {
  const response = await fetch(url, options);
  return { status: response.status, body: (await response.json()) as Answer['body'] };
}

/** A new query string gets the request past the server's response cache. */
export function fetchUncached(apiUrl: string, path: string): Promise<Answer> {
  return fetchAnswer(`${apiUrl}${path}?request=${randomUUID()}`);
}

export function fetchReference(path: string): Promise<Answer> {
  return fetchAnswer(requireVariable('REFERENCE_URL') + path);
}

/** Returns an address of the documentation range, for X-Forwarded-For. */
export function createClientAddress(): string {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** Returns the header of a PNG, which is all that the server reads, followed by `paddingByteCount` bytes. */
export function buildImage(width = 16, height = 16, paddingByteCount = 1024): Blob {
  const header = Buffer.from('89504e470d0a1a0a0000000d4948445200000000000000000800000000', 'hex');
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return new Blob([header, Buffer.alloc(paddingByteCount)]);
}

export function buildScan(): SampleScan {
  const pages = [{ label: 'מכתב', paragraphs: ['שלום'] }];
  return { bookId: `scan-${randomUUID()}`, title: randomUUID(), language: 'he', pages };
}

export function postScanForm(
  apiUrl: string,
  body: FormData,
  client = createClientAddress(),
): Promise<Answer> {
  return fetchAnswer(`${apiUrl}/scans`, { method: 'POST', body, headers: { 'x-forwarded-for': client } });
}

export function postScan(apiUrl: string, scan: SampleScan): Promise<Answer> {
  return postScanForm(apiUrl, buildScanForm(scan, [buildImage()]));
}

/** Counts the caught mails about each of `scans`. */
export async function countMails(scans: SampleScan[]): Promise<number[]> {
  const response = await fetch(`${requireVariable('MAIL_INBOX_URL')}/api/email`);
  const mails = (await response.json()) as { subject: string }[];
  return scans.map(({ title }) => mails.filter(({ subject }) => subject.endsWith(title)).length);
}

export function waitUntilMailed(scans: SampleScan[]): Promise<void> {
  return waitUntil('every scan is mailed', async () => !(await countMails(scans)).includes(0));
}

/** Polls as the app does, and returns the first answer that is not "preparing". */
export async function waitForDownload(apiUrl: string, bookId: string): Promise<Answer> {
  let answer: Answer = { status: 0, body: {} };
  await waitUntil(`the build of ${bookId} ends`, async () => {
    answer = await fetchAnswer(`${apiUrl}/books/${bookId}/download`);
    return answer.status !== 202;
  });
  return answer;
}

/** Returns the SHA-256 of the bytes that `apiUrl` serves as the text file of `bookId`. */
export async function hashDownload(apiUrl: string, bookId: string): Promise<string> {
  const { status, body } = await waitForDownload(apiUrl, bookId);
  if (status !== 200) throw new Error(`download of ${bookId} has status ${status}: ${JSON.stringify(body)}`);
  const [file] = (body.manifest as components['schemas']['DownloadManifest']).files;
  const response = await fetch(`${apiUrl}/downloads/${file?.sha256}`);
  return hash('sha256', Buffer.from(await response.arrayBuffer()));
}

export function hashReferenceDownload(bookId: string): Promise<string> {
  return hashDownload(requireVariable('REFERENCE_URL'), bookId);
}
