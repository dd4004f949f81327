// Fills a new database through the server's own subcommand and console.
import { execFileSync } from 'node:child_process';

import { ConsoleClient } from './ConsoleClient';
import { TEST_LOGIN } from './login';
import { APPROVED_SCAN, PENDING_SCAN, SAMPLE_BOOK, SAMPLE_CATEGORY } from './samples';
import { sendSampleScan } from './scanUpload';

/** Does nothing if the database has the test login, so that changes made in the console survive a restart. */
export async function seedPublisher(executable: string, databaseUrl: URL, apiUrl: string): Promise<void> {
  if (!createTestLogin(executable, databaseUrl)) return;

  const client = new ConsoleClient(apiUrl);
  await client.signIn();
  await client.publishBook(await client.createCategory(SAMPLE_CATEGORY), SAMPLE_BOOK);
  await sendSampleScan(apiUrl, APPROVED_SCAN);
  const decision = new URLSearchParams({ version: '1', decision: 'approve' });
  await client.postForm(`/publisher/scans/${APPROVED_SCAN.bookId}/decision`, decision);
  await sendSampleScan(apiUrl, PENDING_SCAN);
}

/** Returns false if the account exists already. */
export function createTestLogin(executable: string, databaseUrl: URL): boolean {
  const options = { env: { ...process.env, DATABASE_URL: databaseUrl.href }, encoding: 'utf8' } as const;
  if (execFileSync(executable, ['publisher', 'list'], options).includes(TEST_LOGIN.email)) return false;
  const input = TEST_LOGIN.password;
  execFileSync(executable, ['publisher', 'create', TEST_LOGIN.email], { ...options, input });
  return true;
}
