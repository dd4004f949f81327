import type { CycleCommand } from '@/domain/keys/keyBinding';

import { isEmptyCycle, SLOTS, type CyclesBySlot, type Slot } from './cycle';

/** Returns the slot that `command` selects. The next and previous cycle wrap around and skip empty slots. */
export function resolveSlot(command: CycleCommand, currentSlot: Slot, cycles: CyclesBySlot): Slot {
  if (command.type === 'selectSlot') return command.slot;
  const otherSlots = [...SLOTS.slice(currentSlot), ...SLOTS.slice(0, currentSlot - 1)];
  const candidates = otherSlots.filter((slot) => !isEmptyCycle(cycles[slot]));
  return candidates.at(command.type === 'nextCycle' ? 0 : -1) ?? currentSlot;
}
