import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Language, ManifestText, ReadCorpusFile, VersionText } from '@/dev/provider/corpus/types';

import { readBibleBook } from './bibleText';
import { SAMPLE_BOOKS } from './books';
import { buildIndexRecord, buildTableOfContents, buildTerms } from './catalog';
import { parsePassages } from './passages';
import type { SampleBook } from './types';

export const SAMPLE_DIRECTORY = __dirname;

interface SampleVersion {
  entry: ManifestText;
  readText: () => VersionText;
}

/** Presents the sample library in the corpus layout. Each file is built when the provider reads it. */
export function createSampleReader(): ReadCorpusFile {
  const versions = SAMPLE_BOOKS.flatMap(listVersions);
  const builders: Record<string, () => string> = {
    'manifest.json': () => JSON.stringify(versions.map(({ entry }) => entry)),
    'catalog/table_of_contents.json': () => JSON.stringify(buildTableOfContents(SAMPLE_BOOKS)),
    'catalog/index_records.jsonl': () => serializeJsonLines(SAMPLE_BOOKS.map(buildIndexRecord)),
    'catalog/index_records_2015.jsonl': () => '',
    'catalog/terms.jsonl': () => serializeJsonLines(buildTerms()),
    'links/links.csv': () => readFileSync(join(SAMPLE_DIRECTORY, 'links.csv'), 'utf8'),
  };
  for (const { entry, readText } of versions) {
    builders[entry.path] = (): string => JSON.stringify({ text: readText() });
  }

  return (path) => {
    const buildFile = builders[path];
    if (!buildFile) throw new Error(`The sample library has no file at path ${path}`);
    return buildFile();
  };
}

function listVersions({ title, osisId }: SampleBook): SampleVersion[] {
  const versions: SampleVersion[] = [];
  if (osisId) {
    const entry = buildManifestEntry(
      title,
      'he',
      'Westminster Leningrad Codex (Open Scriptures Hebrew Bible)',
    );
    versions.push({ entry, readText: () => readBibleBook(osisId) });
  }
  for (const language of ['he', 'en'] as const) {
    const path = join(
      SAMPLE_DIRECTORY,
      'texts',
      `${title.toLowerCase().replace(/\W+/g, '-')}.${language}.txt`,
    );
    if (!existsSync(path)) continue;
    const entry = buildManifestEntry(
      title,
      language,
      osisId ? 'Sample edition, after JPS 1917' : 'Sample edition',
    );
    versions.push({ entry, readText: () => parsePassages(readFileSync(path, 'utf8')) });
  }
  return versions;
}

function buildManifestEntry(title: string, language: Language, versionTitle: string): ManifestText {
  return {
    kind: 'text',
    path: `texts/${title}/${language}/${versionTitle}.json`,
    title,
    language,
    actual_language: language,
    version_title: versionTitle,
    license: 'Public Domain',
  };
}

function serializeJsonLines(rows: object[]): string {
  return rows.map((row) => JSON.stringify(row)).join('\n');
}
