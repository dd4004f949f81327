import { getLayerKey, SLOTS, type CyclesBySlot, type Slot } from '@/domain/cycles/cycle';

import type { ReaderTarget } from './position';

/** Returns a slot whose cycle has the layer `layerKey`, preferring `preferredSlot`, and that layer's index. */
export function locateLayer(
  cycles: CyclesBySlot,
  preferredSlot: Slot,
  layerKey: string,
): Pick<ReaderTarget, 'slot' | 'layerIndex'> {
  for (const slot of [preferredSlot, ...SLOTS]) {
    const layerIndex = cycles[slot].layers.findIndex((layer) => getLayerKey(layer) === layerKey);
    if (layerIndex >= 0) return { slot, layerIndex };
  }
  return { slot: preferredSlot, layerIndex: 0 };
}
