// The server runs under `prlimit`, so an allocation past the cap ends it and fails every later test.
import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { buildBookForm, type ConsoleClient } from '@/dev/publisher/ConsoleClient';
import { SAMPLE_BOOK, SAMPLE_CATEGORY, type SampleScan } from '@/dev/publisher/samples';
import { buildScanForm } from '@/dev/publisher/scanUpload';

import { registerDeployment } from './support/Deployment';
import { PartialUpload } from './support/PartialUpload';
import { waitUntil } from './support/polling';
import {
  buildImage,
  buildScan,
  createClientAddress,
  fetchAnswer,
  postScanForm,
  type Answer,
} from './support/requests';

const MEGABYTE = 1024 * 1024;
const MEMORY_CAP_BYTE_COUNT = 384 * MEGABYTE;
const FIRST_PAGE = { label: '', paragraphs: [] };

function assertLimitNamed(answer: Answer | undefined, limit: RegExp): void {
  assert.deepEqual([answer?.status, answer?.body.code], [413, 'limit_exceeded']);
  assert.match(String(answer?.body.message), limit);
}

describe('a server with 384 MB of memory', () => {
  const deployment = registerDeployment();
  let url = '';
  let client: ConsoleClient;
  let categoryId = '';

  before(async () => {
    // The cap counts the stack of each thread, so their number must not depend on the machine.
    const settings = { TOKIO_WORKER_THREADS: '2' };
    const server = await deployment.startServer(settings, ['prlimit', `--data=${MEMORY_CAP_BYTE_COUNT}`]);
    url = server.url;
    client = await deployment.signIn(server);
    categoryId = await client.createCategory(SAMPLE_CATEGORY);
  });

  const scanCases: [string, Partial<SampleScan>, Blob, RegExp][] = [
    ['a long title', { title: 'א'.repeat(201) }, buildImage(), /200 characters/],
    ['a long label', { pages: [{ ...FIRST_PAGE, label: 'א'.repeat(201) }] }, buildImage(), /200 characters/],
    [
      'too many pages',
      { pages: Array<typeof FIRST_PAGE>(2001).fill(FIRST_PAGE) },
      buildImage(),
      /limit is 2000/,
    ],
    ['too many pixels', {}, buildImage(11_000, 10_001), /110 megapixels/],
    ['a huge manifest', { title: 'a'.repeat(33 * MEGABYTE) }, buildImage(), /32 MB/],
  ];
  for (const [name, changes, image, limit] of scanCases) {
    it(`refuses a scan with ${name} before its body ends`, async () => {
      const form = buildScanForm({ ...buildScan(), ...changes }, [image, buildImage()]);

      const { upload } = await PartialUpload.start(url, form);

      assertLimitNamed(await upload.answer, limit);
      upload.abort();
    });
  }

  it('refuses a scan of a declared 501 MB before its first byte', async () => {
    const upload = new PartialUpload(url, 'multipart/form-data; boundary=a', 501 * MEGABYTE);

    assertLimitNamed(await upload.answer, /500 MB/);
    upload.abort();
  });

  it('refuses a chunked scan at 500 MB, and deletes what it wrote', async () => {
    const { upload } = await PartialUpload.start(url, buildScanForm(buildScan(), [buildImage()]));
    const chunk = Buffer.alloc(10 * MEGABYTE);

    for (let index = 0; index < 50; index++) await upload.sendBytes(chunk);

    assertLimitNamed(await upload.answer, /500 MB/);
    upload.abort();
    await waitUntil('the upload is deleted', () => deployment.countFiles('staging/.*') === 0);
  });

  it('validates many large manifests that arrive together', async () => {
    const pages = [{ label: '', paragraphs: ['a'.repeat(8 * MEGABYTE)] }];
    const form = buildScanForm({ ...buildScan(), title: 'a'.repeat(201), pages }, [buildImage()]);

    const answers = await Promise.all(Array.from({ length: 20 }, () => postScanForm(url, form)));

    for (const answer of answers) assertLimitNamed(answer, /200 characters/);
  });

  const bookCases: [string, Partial<typeof SAMPLE_BOOK>, RegExp][] = [
    ['a long title', { titleEn: 'a'.repeat(201) }, /200 characters/],
    ['more than 50 MB', { text: 'a'.repeat(50 * MEGABYTE + 1) }, /larger than 50 MB/],
    ['50 MB of one-letter lines', { text: 'a\n'.repeat(25 * MEGABYTE) }, /1,000,000 lines/],
  ];
  for (const [name, changes, limit] of bookCases) {
    it(`refuses a book with ${name}`, async () => {
      const form = buildBookForm(categoryId, { ...SAMPLE_BOOK, ...changes });

      const response = await client.sendRequest('/publisher/books/new', form);

      assert.equal(response.status, 422);
      assert.match(await response.text(), limit);
    });
  }

  it('refuses a console form of more than 64 kB', async () => {
    const form = new URLSearchParams({ title_en: 'a'.repeat(65_536) });

    const response = await client.sendRequest('/publisher/categories', form);

    assert.equal(response.status, 413);
    assert.match(await response.text(), /64 kB/);
  });

  it('refuses a JSON body of more than 64 kB', async () => {
    const body = JSON.stringify({ bookId: 'ruth', sectionId: 'a'.repeat(65_536) });
    const headers = { 'content-type': 'application/json' };

    assertLimitNamed(await fetchAnswer(`${url}/vowelise`, { method: 'POST', headers, body }), /64 kB/);
  });

  it('refuses more commentators than nine cycles of 30 layers have', async () => {
    const { status, body } = await fetchAnswer(`${url}/sections/ruth.1?commentators=${'a,'.repeat(271)}`);

    assert.deepEqual([status, body.message], [400, 'commentators has 271 ids; the limit is 270']);
  });

  it('refuses the 31st upload of a client', async () => {
    const address = createClientAddress();
    await Promise.all(Array.from({ length: 30 }, () => postScanForm(url, new FormData(), address)));

    const { status, body } = await postScanForm(url, new FormData(), address);

    assert.deepEqual([status, body.message], [429, 'client exceeded the limit of 30 scan uploads an hour']);
  });

  it('checks ten passwords of a burst from one client', async () => {
    const headers = { 'x-forwarded-for': createClientAddress() };
    const body = new URLSearchParams({ email: 'nobody@example.org', password: 'wrong' });

    const responses = await Promise.all(
      Array.from({ length: 30 }, () => fetch(`${url}/publisher/sign-in`, { method: 'POST', headers, body })),
    );

    const statuses = responses.map(({ status }) => status).sort();
    assert.deepEqual(statuses, [...Array<number>(10).fill(422), ...Array<number>(20).fill(429)]);
  });
});
