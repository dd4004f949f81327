import { z } from 'zod';

export const SLOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export const READ_ALOUD_MODES = ['inherit', 'textOnly', 'withCommentary'] as const;

export const slotSchema = z.literal(SLOTS);

/** A `name` of `''` means that the user has not named the layer or cycle. */
const layerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['base', 'translation', 'quotedVerses']), name: z.string() }),
  z.object({
    kind: z.literal('commentary'),
    name: z.string(),
    commentator: z.object({ id: z.string(), nameEn: z.string(), nameHe: z.string() }),
  }),
]);

export const cycleSchema = z.object({
  slot: slotSchema,
  name: z.string(),
  /** Selects the translated name of a default cycle until the user names it. */
  presetId: z.enum(['chumash', 'gemara', 'mishnah', 'halakhah', 'targum']).nullable(),
  /** The first layer is always the base text. */
  layers: z.array(layerSchema).min(1),
  readAloudMode: z.enum(READ_ALOUD_MODES),
  continueChapter: z.boolean().nullable(),
});

export type Slot = z.infer<typeof slotSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type Cycle = z.infer<typeof cycleSchema>;
export type CyclesBySlot = Record<Slot, Cycle>;

export const BASE_LAYER: Layer = { kind: 'base', name: '' };
export const TRANSLATION_LAYER: Layer = { kind: 'translation', name: '' };
export const QUOTED_VERSES_LAYER: Layer = { kind: 'quotedVerses', name: '' };

export function createCommentaryLayer(id: string, nameEn: string, nameHe: string): Layer {
  return { kind: 'commentary', name: '', commentator: { id, nameEn, nameHe } };
}

export function createEmptyCycle(slot: Slot): Cycle {
  return {
    slot,
    name: '',
    presetId: null,
    layers: [BASE_LAYER],
    readAloudMode: 'inherit',
    continueChapter: null,
  };
}

export function isEmptyCycle(cycle: Cycle): boolean {
  return cycle.layers.length === 1;
}

/** Identifies a layer within its cycle, independently of its index and name. */
export function getLayerKey(layer: Layer): string {
  return layer.kind === 'commentary' ? `commentary:${layer.commentator.id}` : layer.kind;
}

export function listCommentatorIds(cycles: readonly Pick<Cycle, 'layers'>[]): string[] {
  const commentatorIds = cycles
    .flatMap((cycle) => cycle.layers)
    .flatMap((layer) => (layer.kind === 'commentary' ? [layer.commentator.id] : []));
  return [...new Set(commentatorIds)];
}
