import { getRootCategoryId } from '@/domain/library/catalog';

import {
  BASE_LAYER,
  createCommentaryLayer,
  createEmptyCycle,
  isEmptyCycle,
  QUOTED_VERSES_LAYER,
  SLOTS,
  TRANSLATION_LAYER,
  type Cycle,
  type CyclesBySlot,
  type Layer,
  type Slot,
} from './cycle';

const RASHI = createCommentaryLayer('rashi', 'Rashi', 'רש״י');
const RASHBAM = createCommentaryLayer('rashbam', 'Rashbam', 'רשב״ם');
const RAN = createCommentaryLayer('ran', 'Ran', 'ר״ן');
const TOSAFOT = createCommentaryLayer('tosafot', 'Tosafot', 'תוספות');
const BARTENURA = createCommentaryLayer('bartenura', 'Bartenura', 'ברטנורא');
const MISHNAH_BERURAH = createCommentaryLayer('mishnah-berurah', 'Mishnah Berurah', 'משנה ברורה');
const ONKELOS = createCommentaryLayer('onkelos', 'Onkelos', 'אונקלוס');

function createPresetCycle(slot: Slot, presetId: Cycle['presetId'], layers: Layer[]): Cycle {
  return { ...createEmptyCycle(slot), presetId, layers: [BASE_LAYER, ...layers] };
}

export const DEFAULT_CYCLES: CyclesBySlot = {
  1: createPresetCycle(1, 'chumash', [RASHI, TRANSLATION_LAYER]),
  2: createPresetCycle(2, 'gemara', [RASHI, RASHBAM, RAN, TOSAFOT, QUOTED_VERSES_LAYER, TRANSLATION_LAYER]),
  3: createPresetCycle(3, 'mishnah', [BARTENURA, TRANSLATION_LAYER]),
  4: createPresetCycle(4, 'halakhah', [MISHNAH_BERURAH, TRANSLATION_LAYER]),
  5: createPresetCycle(5, 'targum', [ONKELOS, RASHI]),
  6: createEmptyCycle(6),
  7: createEmptyCycle(7),
  8: createEmptyCycle(8),
  9: createEmptyCycle(9),
};

const SLOTS_BY_ROOT_CATEGORY: Record<string, Slot> = { talmud: 2, mishnah: 3, halakhah: 4 };

/** Returns the slot on which a book in `categoryId` first opens, avoiding a slot that the user has cleared. */
export function getInitialSlot(categoryId: string, cycles: CyclesBySlot): Slot {
  const preferredSlot = SLOTS_BY_ROOT_CATEGORY[getRootCategoryId(categoryId)] ?? 1;
  return [preferredSlot, ...SLOTS].find((slot) => !isEmptyCycle(cycles[slot])) ?? preferredSlot;
}
