import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { BookContents } from '@/domain/library/types';
import { buildPrayerMenu, PRAYER_BOOK_IDS } from '@/domain/prayer/menu';
import { RITES, type PrayerMenuItem, type Rite } from '@/domain/prayer/types';
import { createApiClient } from '@/services/api/client';
import { fetchSection } from '@/services/api/sections';

import { fetchCatalog, fetchContents } from './support/api';

const SERVICE_LABELS = ['Morning', 'Afternoon', 'Evening'];

async function fetchPrayerContents(rite: Rite): Promise<BookContents> {
  const book = (await fetchCatalog()).books.find(({ id }) => id === PRAYER_BOOK_IDS[rite]);
  assert.ok(book, `The catalogue has no book with id ${PRAYER_BOOK_IDS[rite]}`);
  return fetchContents(book.titleEn);
}

function listChildren(item: PrayerMenuItem | undefined): PrayerMenuItem[] {
  return item?.kind === 'menu' ? item.items : [];
}

function listSectionIds(items: PrayerMenuItem[]): string[] {
  return items.flatMap((item) => (item.kind === 'menu' ? listSectionIds(item.items) : item.sectionId));
}

/** Opens `firstSectionId`, presses Next until `sectionCount` sections were read, and returns their ids. */
async function readWithNext(firstSectionId: string | undefined, sectionCount: number): Promise<string[]> {
  const client = createApiClient(process.env.API_URL ?? '');
  const sectionIds: string[] = [];
  let sectionId: string | null | undefined = firstSectionId;
  while (sectionId && sectionIds.length < sectionCount) {
    const section = await fetchSection(client, sectionId, []);
    assert.ok(section.paragraphs.length > 0, `Section ${sectionId} has no paragraphs`);
    sectionIds.push(section.id);
    sectionId = section.nextSectionId;
  }
  return sectionIds;
}

for (const rite of RITES) {
  describe(`the prayer menu of rite ${rite}`, () => {
    it('starts with the three weekday services', async () => {
      const { items } = buildPrayerMenu(rite, await fetchPrayerContents(rite));

      assert.deepEqual(
        [items[0], ...listChildren(items[0])].map((item) => item?.labelEn),
        ['Weekday', ...SERVICE_LABELS],
      );
    });

    it('lists every section of the book once', async () => {
      const contents = await fetchPrayerContents(rite);

      const { items } = buildPrayerMenu(rite, contents);

      assert.deepEqual(listSectionIds(items).sort(), contents.sections.map(({ id }) => id).sort());
    });

    it('is weekday only if the rite is Ari', async () => {
      assert.equal(buildPrayerMenu(rite, await fetchPrayerContents(rite)).isWeekdayOnly, rite === 'ari');
    });

    for (const [index, label] of SERVICE_LABELS.entries()) {
      it(`has a ${label} service that Next reads from first to last prayer`, async () => {
        const { items } = buildPrayerMenu(rite, await fetchPrayerContents(rite));
        const expectedIds = listSectionIds(listChildren(listChildren(items[0])[index]));

        const sectionIds = await readWithNext(expectedIds[0], expectedIds.length);

        assert.ok(expectedIds.length >= 4, `The service has ${expectedIds.length} sections`);
        assert.deepEqual(sectionIds, expectedIds);
      });
    }
  });
}
