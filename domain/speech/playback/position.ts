import { z } from 'zod';

import { positionSchema } from '@/domain/reader/position';

/** Where speech is in a book. It is stored apart from the reading position, which speech never moves. */
export const listeningPositionSchema = positionSchema
  .pick({ bookId: true, sectionId: true, paragraphIndex: true, slot: true, ref: true, refHe: true })
  .extend({
    /** Absent at the start of the paragraph. */
    cursor: z.object({ layerKey: z.string(), commentIndex: z.int().nonnegative() }).optional(),
  });

export type ListeningPosition = z.infer<typeof listeningPositionSchema>;

/** Why speech cannot start or continue. */
export type PlaybackFailure =
  'voiceMissing' | 'vowelsNeeded' | 'awaitingApproval' | 'textUnavailable' | 'noEnglishVoice' | 'audioFailed';

export function getParagraphStart(
  { bookId, sectionId, slot, ref, refHe }: ListeningPosition,
  paragraphIndex: number,
): ListeningPosition {
  return { bookId, sectionId, slot, ref, refHe, paragraphIndex };
}
