import { createCommentaryLayer, createEmptyCycle, getLayerKey, TRANSLATION_LAYER } from './cycle';
import { DEFAULT_CYCLES, getInitialSlot } from './defaultCycles';
import { addLayer, moveLayer, removeLayer } from './editing';

const CHUMASH = DEFAULT_CYCLES[1];

it('does not add a layer twice', () => {
  expect(addLayer(CHUMASH, TRANSLATION_LAYER).layers).toHaveLength(3);
});

it('does not add a 31st layer', () => {
  const layers = Array.from({ length: 30 }, (_, index) => createCommentaryLayer(`id-${index}`, 'Name', 'שם'));

  expect(addLayer({ ...CHUMASH, layers }, TRANSLATION_LAYER).layers).toHaveLength(30);
});

it('does not move a layer above the base text', () => {
  expect(moveLayer(CHUMASH, 1, -1).layers.map(getLayerKey)).toEqual([
    'base',
    'commentary:rashi',
    'translation',
  ]);
});

it('does not remove the base text', () => {
  expect(removeLayer(CHUMASH, 0).layers).toHaveLength(3);
});

it('does not open a book on a slot that was cleared', () => {
  expect(getInitialSlot('talmud.bavli', { ...DEFAULT_CYCLES, 2: createEmptyCycle(2) })).toBe(1);
});
