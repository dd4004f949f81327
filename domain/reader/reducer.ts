import { getLayerKey, type CyclesBySlot, type Slot } from '@/domain/cycles/cycle';
import {
  getAdjacentStep,
  getStepCursor,
  resolveStep,
  type CycleSteps,
  type StepCursor,
} from '@/domain/cycles/steps';
import type { AdjacentSections } from '@/domain/library/contents';

import type { ReaderTarget } from './position';

/** Every input to the Reader (tap, chord, custom action, swipe, button) becomes one of these. */
export type ReaderCommand =
  | { type: 'open'; target: ReaderTarget }
  | { type: 'nextLayer' | 'baseLayer' | 'observeParagraph'; paragraphIndex: number }
  | { type: 'selectSlot'; slot: Slot }
  | { type: 'nextSection' | 'previousSection' };

export interface ReaderState {
  bookId: string;
  sectionId: string;
  slot: Slot;
  paragraphIndex: number;
  /** The step that each paragraph shows, by paragraph index. A missing entry is the base text. */
  cursors: Readonly<Record<number, StepCursor>>;
  /** Incremented whenever the current paragraph must be scrolled into view and focused. */
  focusRequestCount: number;
}

export interface ReaderContext {
  cycles: CyclesBySlot;
  adjacentSections: AdjacentSections | undefined;
  paragraphSteps: readonly CycleSteps[];
}

export function createReaderState(target: ReaderTarget, cycles: CyclesBySlot): ReaderState {
  const { bookId, sectionId, slot, paragraphIndex, layerIndex, commentIndex } = target;
  const layer = cycles[slot].layers[layerIndex];
  const cursors = layer ? { [paragraphIndex]: { layerKey: getLayerKey(layer), commentIndex } } : {};
  return { bookId, sectionId, slot, paragraphIndex, cursors, focusRequestCount: 0 };
}

export function reduceReaderState(
  state: ReaderState,
  command: ReaderCommand,
  context: ReaderContext,
): ReaderState {
  switch (command.type) {
    case 'open':
      return requestFocus(state, createReaderState(command.target, context.cycles));
    case 'observeParagraph':
      return command.paragraphIndex === state.paragraphIndex
        ? state
        : { ...state, paragraphIndex: command.paragraphIndex };
    case 'nextLayer':
    case 'baseLayer':
      return changeLayer(state, command, context.paragraphSteps[command.paragraphIndex]);
    case 'selectSlot':
      return command.slot === state.slot ? state : requestFocus(state, { slot: command.slot, cursors: {} });
    case 'nextSection':
      return navigateToSection(state, context.adjacentSections?.nextSectionId);
    case 'previousSection':
      return navigateToSection(state, context.adjacentSections?.previousSectionId);
  }
}

function changeLayer(
  state: ReaderState,
  { type, paragraphIndex }: Extract<ReaderCommand, { paragraphIndex: number }>,
  steps: CycleSteps | undefined,
): ReaderState {
  if (!steps) return state;
  const currentStep = resolveStep(steps, state.cursors[paragraphIndex]);
  const step = type === 'baseLayer' ? steps[0] : getAdjacentStep(steps, currentStep, 1);
  return requestFocus(state, {
    paragraphIndex,
    cursors: { ...state.cursors, [paragraphIndex]: getStepCursor(step) },
  });
}

function navigateToSection(state: ReaderState, sectionId: string | null | undefined): ReaderState {
  return sectionId ? requestFocus(state, { sectionId, paragraphIndex: 0, cursors: {} }) : state;
}

function requestFocus(state: ReaderState, changes: Partial<ReaderState>): ReaderState {
  return { ...state, ...changes, focusRequestCount: state.focusRequestCount + 1 };
}
