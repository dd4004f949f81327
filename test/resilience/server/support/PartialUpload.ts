import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { createClientAddress, type Answer } from './requests';

const REMAINDER_BYTE_COUNT = 100;

/** A `POST /scans` whose body the test sends in parts. With no `contentLength` the body is chunked. */
export class PartialUpload {
  /** Undefined if the connection ends with no response. */
  readonly answer: Promise<Answer | undefined>;
  private readonly request: ClientRequest;

  constructor(apiUrl: string, contentType: string, contentLength?: number) {
    const headers = { 'content-type': contentType, 'x-forwarded-for': createClientAddress() };
    this.request = request(`${apiUrl}/scans`, { method: 'POST', headers, agent: false });
    if (contentLength) this.request.setHeader('content-length', contentLength);
    this.request.setHeader('connection', 'keep-alive').flushHeaders();
    this.answer = new Promise<IncomingMessage>((resolve, reject) => {
      this.request.on('response', resolve).on('error', reject);
    }).then(
      async (response) => ({
        status: response.statusCode ?? 0,
        body: (await json(response)) as Answer['body'],
      }),
      () => undefined,
    );
  }

  /** Sends all of `form` but its last `REMAINDER_BYTE_COUNT` bytes, and returns those too. */
  static async start(apiUrl: string, form: FormData): Promise<{ upload: PartialUpload; remainder: Buffer }> {
    const encoded = new Response(form);
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const upload = new PartialUpload(apiUrl, encoded.headers.get('content-type') ?? '');
    await upload.sendBytes(bytes.subarray(0, -REMAINDER_BYTE_COUNT));
    return { upload, remainder: bytes.subarray(-REMAINDER_BYTE_COUNT) };
  }

  async sendBytes(bytes: Buffer): Promise<void> {
    if (!this.request.write(bytes)) await Promise.race([once(this.request, 'drain'), this.answer]);
  }

  finish(bytes: Buffer): void {
    this.request.end(bytes);
  }

  abort(): void {
    this.request.destroy();
  }
}
