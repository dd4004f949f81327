import type { Layer } from '@/domain/cycles/cycle';
import { getStepCursor, listSectionSteps, type StepCursor } from '@/domain/cycles/steps';
import { isPrayerBook } from '@/domain/library/catalog';
import type { Section } from '@/domain/library/types';
import type { RichText } from '@/domain/text/richText';

import type { PlaybackOptions } from './options';
import type { ListeningPosition } from './position';

/** The unit of speech: a paragraph's text, its translation, one comment or one quoted verse. */
export interface Passage {
  paragraphIndex: number;
  paragraphNumber: number;
  layer: Layer;
  cursor: StepCursor;
  /** As the source has it, whatever marks the screen hides. */
  text: RichText;
  /** True for a prayer book's paragraph that is wholly in small print. */
  isSmallPrint: boolean;
}

export function listPassages(
  section: Section,
  { layers, textLang }: Pick<PlaybackOptions, 'layers' | 'textLang'>,
): Passage[] {
  const paragraphSteps = listSectionSteps(section, layers, { textLang, granularity: 'single' });
  return section.paragraphs.flatMap((paragraph, paragraphIndex) =>
    (paragraphSteps[paragraphIndex] ?? []).flatMap((step) =>
      step.blocks
        .filter(({ text }) => text.trim() !== '')
        .map((block) => ({
          paragraphIndex,
          paragraphNumber: paragraph.number,
          layer: step.layer,
          cursor: getStepCursor(step),
          text: step.layer.kind === 'quotedVerses' ? removeReference(block) : block,
          isSmallPrint: isPrayerBook(section.categoryId) && isWhollySmall(block),
        })),
    ),
  );
}

/** A quoted verse ends with a space and its reference, which has the last span. */
function removeReference({ language, text, spans }: RichText): RichText {
  const referenceStart = spans.at(-1)?.start ?? text.length + 1;
  return { language, text: text.slice(0, referenceStart - 1), spans: spans.slice(0, -1) };
}

function isWhollySmall({ text, spans }: RichText): boolean {
  return spans.some(({ style, start, end }) => style === 'small' && start === 0 && end === text.length);
}

/** Returns the index of the passage at `position`, else of the first at or after its paragraph, else the length. */
export function findPassageIndex(
  passages: readonly Passage[],
  { paragraphIndex, cursor }: Pick<ListeningPosition, 'paragraphIndex' | 'cursor'>,
): number {
  const exactIndex = passages.findIndex(
    (passage) =>
      passage.paragraphIndex === paragraphIndex &&
      passage.cursor.layerKey === cursor?.layerKey &&
      passage.cursor.commentIndex === cursor.commentIndex,
  );
  if (exactIndex >= 0) return exactIndex;
  const index = passages.findIndex((passage) => passage.paragraphIndex >= paragraphIndex);
  return index >= 0 ? index : passages.length;
}

/** Returns the first passage of the nearest spoken paragraph after `paragraphIndex`, if there is one. */
export function findNextParagraph(passages: readonly Passage[], paragraphIndex: number): Passage | undefined {
  return passages.find((passage) => passage.paragraphIndex > paragraphIndex);
}

/** Returns the first passage of the nearest spoken paragraph before `paragraphIndex`, or else of the section. */
export function findPreviousParagraph(
  passages: readonly Passage[],
  paragraphIndex: number,
): Passage | undefined {
  const lastPassage = passages.filter((passage) => passage.paragraphIndex < paragraphIndex).at(-1);
  return passages.find((passage) => passage.paragraphIndex === lastPassage?.paragraphIndex) ?? passages[0];
}
