import type { Section } from '@/domain/library/types';
import type { PlaybackOptions } from '@/domain/speech/playback/options';
import { listPassages, type Passage } from '@/domain/speech/playback/passages';
import { applyVowels, isSectionVowelled, mergeVowelledTexts } from '@/domain/speech/playback/vowelledTexts';
import { fetchVowelledSection } from '@/services/api/vowelize';
import type { SectionSources } from '@/services/library/sections';
import { readVowelledTexts, writeVowelledTexts } from '@/services/storage/vowels';

async function storeVowels({ database }: SectionSources, source: Section, result: Section): Promise<void> {
  const texts = mergeVowelledTexts(await readVowelledTexts(database, source.id), source, result);
  await writeVowelledTexts(database, { sectionId: source.id, bookId: source.bookId, texts });
}

/** Resolves to the passages of `section` with their own vowels, else stored ones, else the server's. */
export async function loadVowelledPassages(
  sources: SectionSources,
  section: Section,
  options: PlaybackOptions,
  signal: AbortSignal,
): Promise<Passage[]> {
  const storedTexts = await readVowelledTexts(sources.database, section.id);
  const { passages, unvowelledPassages } = applyVowels(listPassages(section, options), storedTexts);
  if (unvowelledPassages.length === 0) return passages;
  try {
    const result = await fetchVowelledSection(sources.api, section, signal);
    await storeVowels(sources, section, result).catch((error: unknown) =>
      console.warn(`vowels of ${section.id} were not stored`, error),
    );
    return listPassages(result, options);
  } catch (error) {
    // A prayer book's instructions have no vowels, and must not silence its prayers.
    if (passages.length > 0 && unvowelledPassages.every(({ isSmallPrint }) => isSmallPrint)) return passages;
    throw error;
  }
}

/** Stores the vowels of `section` and its commentaries, unless it lacks none. */
export async function prefetchVowels(
  sources: SectionSources,
  section: Section,
  signal: AbortSignal,
): Promise<void> {
  if (isSectionVowelled(section, await readVowelledTexts(sources.database, section.id))) return;
  await storeVowels(sources, section, await fetchVowelledSection(sources.api, section, signal));
}
