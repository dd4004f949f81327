import { text } from 'node:stream/consumers';

/** Reads standard input as UTF-8 lines, without a byte order mark or line endings. */
export async function readInputLines(): Promise<string[]> {
  const lines = (await text(process.stdin)).split(/\r?\n/);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}
