// Fills a new database through the server's own subcommand and console.
import { execFileSync } from 'node:child_process';

import { TEST_LOGIN } from './login';
import { APPROVED_SCAN, PENDING_SCAN, SAMPLE_BOOK, SAMPLE_CATEGORY } from './samples';
import { sendSampleScan } from './scanUpload';

/** Does nothing if the database has the test login, so that changes made in the console survive a restart. */
export async function seedPublisher(executable: string, databaseUrl: URL, apiUrl: string): Promise<void> {
  const options = { env: { ...process.env, DATABASE_URL: databaseUrl.href }, encoding: 'utf8' } as const;
  if (execFileSync(executable, ['publisher', 'list'], options).includes(TEST_LOGIN.email)) return;
  const input = TEST_LOGIN.password;
  execFileSync(executable, ['publisher', 'create', TEST_LOGIN.email], { ...options, input });

  const client = new ConsoleClient(apiUrl);
  await client.postForm('/publisher/sign-in', new URLSearchParams(TEST_LOGIN));
  await publishSampleBook(client);
  await sendSampleScan(apiUrl, APPROVED_SCAN);
  const decision = new URLSearchParams({ version: '1', decision: 'approve' });
  await client.postForm(`/publisher/scans/${APPROVED_SCAN.bookId}/decision`, decision);
  await sendSampleScan(apiUrl, PENDING_SCAN);
}

async function publishSampleBook(client: ConsoleClient): Promise<void> {
  const category = { title_en: SAMPLE_CATEGORY.titleEn, title_he: SAMPLE_CATEGORY.titleHe };
  await client.postForm('/publisher/categories', new URLSearchParams(category));
  const categoryId = /<option value="([^"]+)"/.exec(await client.fetchPage('/publisher/books/new'))?.[1];

  const form = new FormData();
  form.append('title_en', SAMPLE_BOOK.titleEn);
  form.append('title_he', SAMPLE_BOOK.titleHe);
  form.append('category_id', categoryId ?? '');
  form.append('file', new Blob([SAMPLE_BOOK.text]), 'book.md');
  const bookPath = await client.postForm('/publisher/books/new', form);
  await client.postForm(`${bookPath}/status`, new URLSearchParams({ version: '1', change: 'publish' }));
}

class ConsoleClient {
  private readonly apiUrl: string;
  private cookie = '';

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  async fetchPage(path: string): Promise<string> {
    const response = await fetch(this.apiUrl + path, { headers: { cookie: this.cookie } });
    return response.text();
  }

  /** Returns the path to which the console redirects. */
  async postForm(path: string, body: URLSearchParams | FormData): Promise<string> {
    const headers = { cookie: this.cookie };
    const response = await fetch(this.apiUrl + path, { method: 'POST', headers, body, redirect: 'manual' });
    const location = response.headers.get('location');
    if (!location) throw new Error(`POST ${path} returned status ${response.status}`);
    this.cookie = response.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    return new URL(location, this.apiUrl).pathname;
  }
}
