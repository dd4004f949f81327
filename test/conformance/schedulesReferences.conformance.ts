import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { getSharedCorpusDirectory } from '@/dev/stack/environment';
import { findBookByRef, getRootCategoryId } from '@/domain/library/catalog';
import { MIN_DATE } from '@/domain/schedules/dates';
import { getPortion } from '@/domain/schedules/portions';
import {
  SCHEDULE_IDS,
  type Portion,
  type PortionBoundary,
  type PortionPart,
  type ScheduleId,
} from '@/domain/schedules/types';

import { listDates } from './schedules/dates';
import { fetchCatalog, fetchContents } from './support/api';
import { booksWithText, readVersions } from './support/corpus';

interface IndexRecord {
  title: string;
  schema: { lengths?: number[] };
  alt_structs?: { Vilna?: { nodes: { wholeRef: string }[] } };
}

/** The corpus has neither text nor a length for these, so the lengths are those of the printed books. */
const PRINTED_LENGTHS: Record<string, number> = {
  'arukh-hashulchan.orach-chaim': 697,
  'arukh-hashulchan.yoreh-deah': 403,
  'arukh-hashulchan.even-haezer': 178,
  'arukh-hashulchan.choshen-mishpat': 427,
  'kitzur-shulchan-arukh': 221,
  'mishneh-torah-negative-mitzvot': 365,
  'mishneh-torah-overview-of-mishneh-torah-contents': 14,
  'mishneh-torah-things-forbidden-on-the-altar': 7,
  'mishneh-torah-the-sanhedrin-and-the-penalties-within-their-jurisdiction': 26,
};

function listPortions(dates: string[], scheduleIds: readonly ScheduleId[]): Portion[] {
  return dates.flatMap((date) =>
    scheduleIds.flatMap((id) => getPortion(id, date, { isIsrael: false, rite: 'ashkenaz' }) ?? []),
  );
}

// Fifteen years hold a whole cycle of every schedule but Daf a Week, whose dapim are those of Daf Yomi.
const portions = [
  ...listPortions(listDates('2023-10-16', '2038-10-16'), SCHEDULE_IDS),
  ...listPortions(listDates(MIN_DATE, '1926-01-01'), ['dafYomi']),
  ...listDates('2000-01-01', '2100-01-01', 7).flatMap((date) => [
    ...listPortions([date], ['weeklyPortion', 'haftarah']),
    getPortion('weeklyPortion', date, { isIsrael: true, rite: 'mizrach' }) ?? [],
    getPortion('haftarah', date, { isIsrael: true, rite: 'mizrach' }) ?? [],
    getPortion('haftarah', date, { isIsrael: false, rite: 'ari' }) ?? [],
  ]),
].flat();
const allParts = portions.flatMap((portion) => [...portion.parts, ...portion.aliyot]);
const parts = [...new Map(allParts.map((part) => [`${part.bookId} ${part.labelEn}`, part])).values()];
const partsByBookId = Map.groupBy(parts, ({ bookId }) => bookId);

const recordsByTitle = new Map(
  ['index_records_2015.jsonl', 'index_records.jsonl']
    .flatMap((name) =>
      readFileSync(join(getSharedCorpusDirectory(), 'catalog', name), 'utf8')
        .trim()
        .split('\n'),
    )
    .map((line) => JSON.parse(line) as IndexRecord)
    .map((record) => [record.title, record]),
);

async function listBooks(hasText: boolean): Promise<{ title: string; boundaries: PortionBoundary[] }[]> {
  const { books } = await fetchCatalog();
  return books
    .filter(({ id }) => partsByBookId.has(id))
    .filter(({ titleEn }) => booksWithText.some(({ title }) => title === titleEn) === hasText)
    .map(({ id, titleEn }) => ({
      title: titleEn,
      boundaries: (partsByBookId.get(id) ?? []).flatMap(({ start, end }) => [start, end]),
    }));
}

/** Returns the numbers of the address in a section id, counting Talmud sides as the provider does. */
function parseSectionNumbers(sectionId: string): number[] {
  return (sectionId.match(/(?<=\.)\d+[ab]?/g) ?? []).map((level) =>
    /[ab]$/.test(level) ? 2 * parseInt(level, 10) - Number(level.endsWith('a')) : Number(level),
  );
}

function isInIndexRecord(title: string, { sectionId, segmentNumber }: PortionBoundary): boolean {
  const record = recordsByTitle.get(title);
  const [sectionNumber, halakhahNumber] = parseSectionNumbers(sectionId);
  const length = record?.schema.lengths?.[0] ?? PRINTED_LENGTHS[sectionId.replace(/\.\d+$/, '')];
  // A book of one level is a single section.
  if (sectionNumber === undefined) return (segmentNumber ?? 1) <= (length ?? 0);
  if (halakhahNumber === undefined) return sectionNumber >= 1 && sectionNumber <= (length ?? 0);

  const chapterRef = record?.alt_structs?.Vilna?.nodes[sectionNumber - 1]?.wholeRef ?? '';
  const lastHalakhahNumber = /-(\d+):\d+$/.exec(chapterRef)?.[1] ?? 1;
  return chapterRef !== '' && halakhahNumber <= Number(lastHalakhahNumber);
}

function isReversed({ start, end }: PortionPart): boolean {
  const startNumbers = [...parseSectionNumbers(start.sectionId), start.segmentNumber ?? 0];
  const endNumbers = [...parseSectionNumbers(end.sectionId), end.segmentNumber ?? Infinity];
  const differences = startNumbers.map((number, index) => number - (endNumbers[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

describe('every part of every portion', () => {
  it("names a book of the catalogue by the server's id, title and category", async () => {
    const catalog = await fetchCatalog();

    const invalidRefs = [...partsByBookId.values()].flatMap(([part]) => {
      const book = part && findBookByRef(catalog, part.ref);
      const isValid =
        book && book.id === part.bookId && getRootCategoryId(book.categoryId) === part.categoryId;
      return isValid ? [] : part?.ref;
    });
    assert.deepEqual(invalidRefs, []);
  });

  it('starts and ends in sections that the server lists, in the books that have text', async () => {
    const unknownIds: string[] = [];
    for (const { title, boundaries } of await listBooks(true)) {
      const sectionIds = new Set((await fetchContents(title)).sections.map(({ id }) => id));
      unknownIds.push(...boundaries.map(({ sectionId }) => sectionId).filter((id) => !sectionIds.has(id)));
    }

    assert.deepEqual(unknownIds, []);
  });

  it('starts and ends on segments that exist, in the books that have text', async () => {
    const unknownSegments = (await listBooks(true)).flatMap(({ title, boundaries }) => {
      const segments = readVersions(title, 'he').flatMap((version) => version.segments);
      const addresses = new Set(segments.map(({ address }) => address.join(':')));
      return boundaries
        .filter(({ segmentNumber }) => segmentNumber !== null)
        .map(({ sectionId, segmentNumber }) => `${sectionId}:${segmentNumber}`)
        .filter((segmentId) => !addresses.has(segmentId.replace(/.*\./, '')));
    });

    assert.deepEqual([...new Set(unknownSegments)], []);
  });

  it('starts and ends in sections that the index records allow, in the other books', async () => {
    const invalidBoundaries = (await listBooks(false)).flatMap(({ title, boundaries }) =>
      boundaries.filter((boundary) => !isInIndexRecord(title, boundary)),
    );

    assert.deepEqual([...new Set(invalidBoundaries.map(({ sectionId }) => sectionId))], []);
  });

  it('ends after it starts', () => {
    assert.deepEqual(
      parts.filter(isReversed).map(({ labelEn }) => labelEn),
      [],
    );
  });

  it('has a Hebrew label and title with no Latin letters', () => {
    const labels = [...parts.map(({ labelHe }) => labelHe), ...portions.map(({ titleHe }) => titleHe)];

    assert.deepEqual(
      labels.filter((label) => /[a-z]/i.test(label)),
      [],
    );
  });
});
