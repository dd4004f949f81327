import { getLayerKey, type CyclesBySlot, type Slot } from '@/domain/cycles/cycle';
import { resolveSlot } from '@/domain/cycles/slots';
import {
  getAdjacentStep,
  getStepCursor,
  resolveStep,
  type CycleSteps,
  type StepCursor,
} from '@/domain/cycles/steps';
import type { CycleCommand } from '@/domain/keys/keyBinding';
import type { AdjacentSections } from '@/domain/library/contents';
import type { Section } from '@/domain/library/types';
import type { PlaybackFailure } from '@/domain/speech/playback/position';

import { findSegmentIndex } from './portion';
import type { PortionMark, ReaderTarget } from './position';

/** What the current paragraph's label can say in place of its text, since the Reader never announces. */
export type ParagraphStatus =
  'location' | 'bookmarked' | 'bookmarkFailed' | 'voiceDownloading' | PlaybackFailure;

type LayerCommand = { type: 'nextLayer' | 'previousLayer' | 'baseLayer'; paragraphIndex: number };

/** Every input to the Reader (tap, chord, custom action, rotor, key, link, swipe) becomes one of these. */
export type ReaderCommand =
  | LayerCommand
  | CycleCommand
  | { type: 'open'; target: ReaderTarget }
  | { type: 'observeParagraph'; paragraphIndex: number }
  | { type: 'showStatus'; paragraphIndex: number; status: ParagraphStatus }
  | { type: 'nextSection' | 'previousSection' };

export interface ReaderState {
  bookId: string;
  /** Undefined for the first section of the book. */
  sectionId: string | undefined;
  slot: Slot;
  paragraphIndex: number;
  /** Stands for `paragraphIndex` until the section has loaded. */
  segmentNumber: number | undefined;
  portion: PortionMark | null;
  /** The step that each paragraph shows, by paragraph index. A missing entry is the base text. */
  cursors: Readonly<Record<number, StepCursor>>;
  /** Lasts until the next command. */
  status: ParagraphStatus | null;
  /** True until the next command after a step to the next or previous cycle, whose result the user cannot know. */
  isCycleNameShown: boolean;
  /** Incremented whenever the current paragraph must be scrolled into view and focused. */
  focusRequestCount: number;
}

export interface ReaderContext {
  cycles: CyclesBySlot;
  adjacentSections: AdjacentSections | undefined;
  paragraphSteps: readonly CycleSteps[];
}

export function createReaderState(target: ReaderTarget, cycles: CyclesBySlot): ReaderState {
  const {
    bookId,
    sectionId,
    slot,
    paragraphIndex,
    layerIndex,
    commentIndex,
    segmentNumber,
    portion = null,
  } = target;
  const layer = cycles[slot].layers[layerIndex];
  const cursors = layer ? { [paragraphIndex]: { layerKey: getLayerKey(layer), commentIndex } } : {};
  return {
    bookId,
    sectionId,
    slot,
    paragraphIndex,
    segmentNumber,
    portion,
    cursors,
    status: null,
    isCycleNameShown: false,
    focusRequestCount: 0,
  };
}

/** Makes the location of `state` a paragraph that `section` has. A newer edition can have fewer than a stored position expects. */
export function resolveLocation(state: ReaderState, section: Section | undefined): ReaderState {
  if (!section) return state;
  const lastIndex = Math.max(0, section.paragraphs.length - 1);
  if (state.segmentNumber === undefined && state.paragraphIndex <= lastIndex) return state;
  const paragraphIndex =
    state.segmentNumber === undefined ? lastIndex : findSegmentIndex(section, state.segmentNumber);
  return { ...state, paragraphIndex, segmentNumber: undefined };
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
        : { ...state, paragraphIndex: command.paragraphIndex, status: null, isCycleNameShown: false };
    case 'showStatus':
      return requestFocus(state, { paragraphIndex: command.paragraphIndex, status: command.status });
    case 'nextLayer':
    case 'previousLayer':
    case 'baseLayer':
      return changeLayer(state, command, context.paragraphSteps[command.paragraphIndex]);
    case 'selectSlot':
    case 'nextCycle':
    case 'previousCycle':
      return selectCycle(state, command, context.cycles);
    case 'nextSection':
      return navigateToSection(state, context.adjacentSections?.nextSectionId, state.portion?.endSectionId);
    case 'previousSection':
      return navigateToSection(
        state,
        context.adjacentSections?.previousSectionId,
        state.portion?.startSectionId,
      );
  }
}

function changeLayer(
  state: ReaderState,
  { type, paragraphIndex }: LayerCommand,
  steps: CycleSteps | undefined,
): ReaderState {
  if (!steps) return state;
  // The first press after a status brings the text back.
  if (state.status && paragraphIndex === state.paragraphIndex) return requestFocus(state, {});
  const currentStep = resolveStep(steps, state.cursors[paragraphIndex]);
  const step =
    type === 'baseLayer' ? steps[0] : getAdjacentStep(steps, currentStep, type === 'nextLayer' ? 1 : -1);
  return requestFocus(state, {
    paragraphIndex,
    cursors: { ...state.cursors, [paragraphIndex]: getStepCursor(step) },
  });
}

function selectCycle(state: ReaderState, command: CycleCommand, cycles: CyclesBySlot): ReaderState {
  const slot = resolveSlot(command, state.slot, cycles);
  if (slot === state.slot) return state;
  return requestFocus(state, { slot, cursors: {}, isCycleNameShown: command.type !== 'selectSlot' });
}

/** Leaving `portionBoundaryId`, the portion's last section in this direction, also leaves the portion. */
function navigateToSection(
  state: ReaderState,
  sectionId: string | null | undefined,
  portionBoundaryId: string | undefined,
): ReaderState {
  if (!sectionId) return state;
  const portion = state.sectionId === portionBoundaryId ? null : state.portion;
  return requestFocus(state, {
    sectionId,
    portion,
    paragraphIndex: 0,
    segmentNumber: undefined,
    cursors: {},
  });
}

function requestFocus(state: ReaderState, changes: Partial<ReaderState>): ReaderState {
  return {
    ...state,
    status: null,
    isCycleNameShown: false,
    ...changes,
    focusRequestCount: state.focusRequestCount + 1,
  };
}
