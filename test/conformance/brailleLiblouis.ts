import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Translates each of `lines` with `lou_translate` and `tableName`, with U+0020 for the blank cell. */
export function translateWithLiblouis(lines: readonly string[], tableName: string): string[] {
  const output = execFileSync('lou_translate', [`unicode.dis,${tableName}`], {
    input: lines.map((line) => `${line}\n`).join(''),
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return output.replaceAll('\u2800', ' ').split('\n').slice(0, -1);
}
