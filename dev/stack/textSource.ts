import { createHash, hash } from 'node:crypto';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_DIRECTORY } from '@/dev/sample/library';

import type { TextSource } from './backend';
import { resolveUserPath, SetupError } from './environment';

const HASH_LENGTH = 8;

/** Chooses SEFARIA_BASE_URL, else CORPUS_DIRECTORY, else the sample library. */
export function getTextSource(): TextSource {
  const baseUrl = process.env.SEFARIA_BASE_URL;
  const directory = process.env.CORPUS_DIRECTORY;
  if (baseUrl) return { kind: 'provider', baseUrl };
  const corpusDirectory = resolveUserPath(directory || SAMPLE_DIRECTORY);
  if (corpusDirectory !== SAMPLE_DIRECTORY && !existsSync(join(corpusDirectory, 'manifest.json'))) {
    throw new SetupError(`CORPUS_DIRECTORY=${directory} does not contain manifest.json.`);
  }
  return { kind: 'mock', corpusDirectory };
}

/**
 * Names the database of `source`. The server stores what it imports, so a shared database would keep
 * serving another source's text, or the sample's text from before an edit.
 */
export function getDatabaseSuffix(source: TextSource): string {
  if (source.kind === 'provider') return `provider_${hash('sha256', source.baseUrl).slice(0, HASH_LENGTH)}`;
  if (source.corpusDirectory !== SAMPLE_DIRECTORY)
    return `corpus_${hashFiles(source.corpusDirectory, 'manifest.json')}`;
  return `sample_${hashFiles(SAMPLE_DIRECTORY, '**/*.{ts,txt,csv}')}`;
}

function hashFiles(directory: string, pattern: string): string {
  const digest = createHash('sha256');
  for (const path of globSync(pattern, { cwd: directory }).sort())
    digest.update(readFileSync(join(directory, path)));
  return digest.digest('hex').slice(0, HASH_LENGTH);
}
