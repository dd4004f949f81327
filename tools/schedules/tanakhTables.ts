import { HDate } from '@hebcal/core/dist/esm/index';
import { calculate929 } from '@hebcal/learning';
import { tanakhYomi, tanakhYomiStart, type TanakhYomi } from '@hebcal/learning/tanakhYomiBase';
import { NUM_VERSES } from '@hebcal/leyning';

import { formatPunctuatedNumeral } from '@/domain/hebrew/numerals';
import { MAX_DATE } from '@/domain/schedules/dates';
import type { NamedReading, Volume, YearTable } from '@/domain/schedules/tables/types';
import { parseCitation } from '@/domain/schedules/textRange';

import type { BookRegistry } from './books';
import { expandSpan, listDays, listYearDays, toHebcalDate, translateName } from './hebcal';
import { buildYearTable, groupVolumes, ValuePool } from './tableBuilders';

const TANAKH_929_CYCLE_DAY_COUNT = 1302;
const NO_ENTRY_INDEX = -1;

function list929Chapters(): { book: string; bookChap: number }[] {
  return listDays(toHebcalDate('2018-07-15'), TANAKH_929_CYCLE_DAY_COUNT).flatMap(
    (day) => calculate929(day) ?? [],
  );
}

export function buildTanakhVolumes(registry: BookRegistry): Volume[] {
  return groupVolumes(
    list929Chapters().map(({ book, bookChap }) => ({
      title: registry.registerBook('tanakh', book),
      span: `${bookChap}`,
    })),
  );
}

function getLastVerse(bookName: string): string {
  const verseCounts = NUM_VERSES[bookName];
  if (!verseCounts) throw new Error(`hebcal has no verse counts for book ${bookName}`);
  // Index 0 is unused.
  return `${verseCounts.length - 1}:${verseCounts.at(-1)}`;
}

function findNextSeder(day: HDate): TanakhYomi {
  return tanakhYomi(day.next()) ?? findNextSeder(day.next());
}

/** hebcal gives only the first book of a seder, so the rest is the text up to the start of `nextSeder`. */
function listSederPassages(
  seder: TanakhYomi,
  nextSeder: TanakhYomi,
  bookNames: string[],
): [string, string][] {
  const { title: bookName } = parseCitation(seder.verses);
  const span = expandSpan(seder.verses.slice(bookName.length + 1));
  const passages: [string, string][] = [
    [bookName, span.includes('-') ? span : `${span}-${getLastVerse(bookName)}`],
  ];
  const next = parseCitation(nextSeder.verses.replaceAll('.', ':'));
  const [bookIndex, nextBookIndex] = [bookNames.indexOf(bookName), bookNames.indexOf(next.title)];
  if (nextBookIndex <= bookIndex) return passages;

  for (const name of bookNames.slice(bookIndex + 1, nextBookIndex)) {
    passages.push([name, `1:1-${getLastVerse(name)}`]);
  }
  const [chapter, verse] = next.start;
  if (next.start.join(':') !== '1:1') passages.push([next.title, `1:1-${chapter}:${Number(verse) - 1}`]);
  return passages;
}

/** In a year with spare days a seder is split in two, which hebcal numbers 4.1 and 4.2. */
function buildSederTitles({ name, blatt }: TanakhYomi): Omit<NamedReading, 'citations'> {
  const [sederNumber, partNumber] = `${blatt}`.split('.');
  const titleEn = `${name}, Seder ${sederNumber}`;
  const titleHe = `${translateName(name)}, סדר ${formatPunctuatedNumeral(Number(sederNumber))}`;
  if (!partNumber) return { titleEn, titleHe };
  return {
    titleEn: `${titleEn}, part ${partNumber}`,
    titleHe: `${titleHe}, חלק ${formatPunctuatedNumeral(Number(partNumber))}`,
  };
}

export function buildSederTables(registry: BookRegistry): { sedarim: NamedReading[]; days: YearTable } {
  const bookNames = [...new Set(list929Chapters().map(({ book }) => book))];
  const sedarim = new ValuePool<NamedReading>();
  const addSeder = (day: HDate): number => {
    const seder = day.abs() < tanakhYomiStart ? null : tanakhYomi(day);
    if (!seder) return NO_ENTRY_INDEX;
    const citations = listSederPassages(seder, findNextSeder(day), bookNames).map(
      ([name, span]) => `${registry.registerBook('tanakh', name)} ${span}`,
    );
    return sedarim.addValue({ ...buildSederTitles(seder), citations });
  };
  const firstYear = new HDate(tanakhYomiStart).getFullYear();
  const days = buildYearTable(firstYear, toHebcalDate(MAX_DATE).getFullYear(), (year) =>
    listYearDays(year).map(addSeder),
  );
  return { sedarim: sedarim.values, days };
}
