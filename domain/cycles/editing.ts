import { MAX_LAYER_COUNT } from '@/constants/limits';

import { getLayerKey, type Cycle, type Layer } from './cycle';

export function hasLayer(cycle: Cycle, layer: Layer): boolean {
  return cycle.layers.some((candidate) => getLayerKey(candidate) === getLayerKey(layer));
}

export function isFullCycle(cycle: Cycle): boolean {
  return cycle.layers.length >= MAX_LAYER_COUNT;
}

/** Appends `layer`, unless the cycle is full or already has it. */
export function addLayer(cycle: Cycle, layer: Layer): Cycle {
  return isFullCycle(cycle) || hasLayer(cycle, layer)
    ? cycle
    : { ...cycle, layers: [...cycle.layers, layer] };
}

/** The base layer, at index 0, is never removed. */
export function removeLayer(cycle: Cycle, layerIndex: number): Cycle {
  return { ...cycle, layers: cycle.layers.filter((_, index) => index === 0 || index !== layerIndex) };
}

export function canMoveLayer(cycle: Cycle, layerIndex: number, offset: 1 | -1): boolean {
  return [layerIndex, layerIndex + offset].every((index) => index > 0 && index < cycle.layers.length);
}

export function moveLayer(cycle: Cycle, layerIndex: number, offset: 1 | -1): Cycle {
  if (!canMoveLayer(cycle, layerIndex, offset)) return cycle;
  const layers = [...cycle.layers];
  layers.splice(layerIndex + offset, 0, ...layers.splice(layerIndex, 1));
  return { ...cycle, layers };
}

export function renameLayer(cycle: Cycle, layerIndex: number, name: string): Cycle {
  return {
    ...cycle,
    layers: cycle.layers.map((layer, index) => (index === layerIndex ? { ...layer, name } : layer)),
  };
}
