import { LANGUAGES, type Language } from '@/domain/language';
import type { Section } from '@/domain/library/types';
import { getRichText, type BilingualText, type RichText } from '@/domain/text/richText';

/** Hits are listed by tier first, in ascending order. */
const TIERS = { base: 0, translation: 1, commentary: 2 } as const;
export const TIER_COUNT = Object.keys(TIERS).length;

/** Identifies a document within its section. */
export interface DocumentAddress {
  paragraphIndex: number;
  /** Null for the paragraph's own text. */
  commentatorId: string | null;
  commentIndex: number;
  language: Language;
}

/** The unit of matching: one paragraph or one comment, in one language. */
export interface SearchDocument {
  address: DocumentAddress;
  tier: number;
  richText: RichText;
}

function listRichTexts(source: BilingualText): RichText[] {
  return LANGUAGES.flatMap((language) => getRichText(source, language) ?? []);
}

/** Lists the documents of `section` by tier, then in reading order. */
export function listSectionDocuments(section: Section): SearchDocument[] {
  const documents: SearchDocument[] = [];
  for (const paragraph of section.paragraphs) {
    for (const richText of listRichTexts(paragraph)) {
      const { language } = richText;
      documents.push({
        address: { paragraphIndex: paragraph.index, commentatorId: null, commentIndex: 0, language },
        tier: language === 'en' && paragraph.textHe ? TIERS.translation : TIERS.base,
        richText,
      });
    }
  }
  for (const { commentatorId, comments } of section.commentaries) {
    const commentCountsByParagraph = new Map<number, number>();
    for (const comment of comments) {
      const { paragraphIndex } = comment;
      const commentIndex = commentCountsByParagraph.get(paragraphIndex) ?? 0;
      commentCountsByParagraph.set(paragraphIndex, commentIndex + 1);
      for (const richText of listRichTexts(comment)) {
        documents.push({
          address: { paragraphIndex, commentatorId, commentIndex, language: richText.language },
          tier: TIERS.commentary,
          richText,
        });
      }
    }
  }
  return documents.sort(
    (first, second) =>
      first.tier - second.tier || first.address.paragraphIndex - second.address.paragraphIndex,
  );
}

export function findDocumentText(section: Section, address: DocumentAddress): RichText | undefined {
  const { paragraphIndex, commentatorId, commentIndex, language } = address;
  const source =
    commentatorId === null
      ? section.paragraphs[paragraphIndex]
      : section.commentaries
          .find((commentary) => commentary.commentatorId === commentatorId)
          ?.comments.filter((comment) => comment.paragraphIndex === paragraphIndex)[commentIndex];
  return source && getRichText(source, language);
}
