import { getOtherLanguage, selectByLanguage, type Language } from '@/domain/language';
import type { Comment, Paragraph, QuotedVerse, Section } from '@/domain/library/types';
import type { Granularity } from '@/domain/settings/settings';
import {
  emphasizeOpeningWords,
  getPreferredRichText,
  getRichText,
  type RichText,
} from '@/domain/text/richText';

import { getLayerKey, type Layer } from './cycle';

/** What a paragraph shows after one press. */
export interface CycleStep {
  layer: Layer;
  layerIndex: number;
  /** The index of this step within its layer, which has `commentCount` steps. */
  commentIndex: number;
  commentCount: number;
  /** One block per comment, or a single block. */
  blocks: RichText[];
}

/** The steps of one paragraph. The first is the base text. */
export type CycleSteps = readonly [CycleStep, ...CycleStep[]];

/** Addresses a step in a way that stays valid when other layers are added, removed or reordered. */
export interface StepCursor {
  layerKey: string;
  commentIndex: number;
}

export interface StepOptions {
  textLang: Language;
  granularity: Granularity;
}

/** Returns the steps of each paragraph of `section`. A layer with nothing on a paragraph has no step there. */
export function listSectionSteps(
  section: Section,
  layers: readonly Layer[],
  options: StepOptions,
): CycleSteps[] {
  const commentsByCommentator = new Map(
    section.commentaries.map((commentary) => [
      commentary.commentatorId,
      groupByParagraph(commentary.comments),
    ]),
  );
  const versesByRef = new Map(section.quotedVerses.map((verse) => [verse.ref, verse]));

  function listLayerBlocks(paragraph: Paragraph, layer: Layer): RichText[][] {
    switch (layer.kind) {
      case 'base':
        return [[getPreferredRichText(paragraph, options.textLang)]];
      case 'translation':
        return listTranslationBlocks(paragraph, options.textLang);
      case 'commentary':
        return listCommentBlocks(
          commentsByCommentator.get(layer.commentator.id)?.get(paragraph.index),
          options,
        );
      case 'quotedVerses':
        return paragraph.quotedVerseRefs
          .flatMap((ref) => versesByRef.get(ref) ?? [])
          .map((verse) => [formatQuotedVerse(verse, options.textLang)]);
    }
  }

  return section.paragraphs.map((paragraph) => {
    const [baseStep, ...otherSteps] = layers.flatMap((layer, layerIndex) =>
      listLayerBlocks(paragraph, layer).map((blocks, commentIndex, layerBlocks): CycleStep => ({
        layer,
        layerIndex,
        commentIndex,
        commentCount: layerBlocks.length,
        blocks,
      })),
    );
    if (baseStep?.layer.kind !== 'base') {
      throw new Error(`layers must start with the base layer, received ${layers[0]?.kind}`);
    }
    return [baseStep, ...otherSteps];
  });
}

function groupByParagraph(comments: readonly Comment[]): Map<number, Comment[]> {
  const commentsByParagraph = new Map<number, Comment[]>();
  for (const comment of comments) {
    const paragraphComments = commentsByParagraph.get(comment.paragraphIndex) ?? [];
    paragraphComments.push(comment);
    commentsByParagraph.set(comment.paragraphIndex, paragraphComments);
  }
  return commentsByParagraph;
}

function listTranslationBlocks(paragraph: Paragraph, textLang: Language): RichText[][] {
  const translation = getRichText(paragraph, getOtherLanguage(textLang));
  // Without a text in `textLang`, the base layer already shows the other language.
  return translation && getRichText(paragraph, textLang) ? [[translation]] : [];
}

function listCommentBlocks(comments: readonly Comment[] | undefined, options: StepOptions): RichText[][] {
  if (!comments) return [];
  const blocks = comments.map((comment) =>
    emphasizeOpeningWords(getPreferredRichText(comment, options.textLang)),
  );
  return options.granularity === 'whole' ? [blocks] : blocks.map((block) => [block]);
}

function formatQuotedVerse(verse: QuotedVerse, textLang: Language): RichText {
  const { language, text, spans } = getPreferredRichText(verse, textLang);
  const textWithRef = `${text} (${selectByLanguage(language, verse.ref, verse.refHe)})`;
  return {
    language,
    text: textWithRef,
    spans: [...spans, { start: text.length + 1, end: textWithRef.length, style: 'small' }],
  };
}

export function getStepCursor(step: CycleStep): StepCursor {
  return { layerKey: getLayerKey(step.layer), commentIndex: step.commentIndex };
}

/** Returns the step at `cursor`; if that is gone, the first step of its layer; if that is gone too, the base text. */
export function resolveStep(steps: CycleSteps, cursor: StepCursor | undefined): CycleStep {
  if (!cursor) return steps[0];
  const layerSteps = steps.filter((step) => getLayerKey(step.layer) === cursor.layerKey);
  return layerSteps[cursor.commentIndex] ?? layerSteps[0] ?? steps[0];
}

/** Returns the step `offset` presses from `step`, wrapping at both ends. */
export function getAdjacentStep(steps: CycleSteps, step: CycleStep, offset: 1 | -1): CycleStep {
  return steps.at((steps.indexOf(step) + offset) % steps.length) ?? steps[0];
}

export function getStepText(step: CycleStep): string {
  return step.blocks.map((block) => block.text).join(' ');
}
