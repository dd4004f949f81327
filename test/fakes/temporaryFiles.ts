import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Returns a function that writes a file and returns its URI. The files are deleted after the test file. */
export function createFileWriter(): (content: Uint8Array | string) => string {
  const directory = mkdtempSync(join(tmpdir(), 'nekudot-test-'));
  let fileCount = 0;
  afterAll(() => rmSync(directory, { recursive: true }));
  return (content) => {
    fileCount += 1;
    const path = join(directory, `file ${fileCount}`);
    writeFileSync(path, content);
    return pathToFileURL(path).href;
  };
}
