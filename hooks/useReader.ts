import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useCycles } from '@/context/CyclesContext';
import { useSettings } from '@/context/SettingsContext';
import { listSectionSteps, resolveStep, type CycleStep, type CycleSteps } from '@/domain/cycles/steps';
import type { ReaderTarget } from '@/domain/reader/position';
import {
  createReaderState,
  reduceReaderState,
  type ReaderCommand,
  type ReaderState,
} from '@/domain/reader/reducer';

import { usePositionSaver, type UnsavedPosition } from './usePositionSaver';
import { useSection, type SectionResource } from './useSection';

export type RunCommand = (command: ReaderCommand) => void;

export interface Reader {
  state: ReaderState;
  section: SectionResource;
  paragraphSteps: readonly CycleSteps[];
  /** The step that the current paragraph shows. */
  currentStep: CycleStep | undefined;
  hasPositionSaveFailed: boolean;
  /** Has a stable identity, so that it never causes a paragraph to render. */
  runCommand: RunCommand;
}

/** Holds the Reader's state, opens `target` whenever it changes, and saves the position on every move. */
export function useReader(target: ReaderTarget): Reader {
  const { cycles } = useCycles();
  const { textLang, granularity } = useSettings().settings;
  const [state, setState] = useState(() => createReaderState(target, cycles));
  const section = useSection(state.sectionId, state.slot);
  const sectionData = section.data;
  const { layers } = cycles[state.slot];

  const paragraphSteps = useMemo(
    () => (sectionData ? listSectionSteps(sectionData, layers, { textLang, granularity }) : []),
    [sectionData, layers, textLang, granularity],
  );
  const context = { cycles, section: sectionData, paragraphSteps };
  const runCommand = useLatestCallback<RunCommand>((command) =>
    setState((current) => reduceReaderState(current, command, context)),
  );

  const [openedTarget, setOpenedTarget] = useState(target);
  if (target !== openedTarget) {
    setOpenedTarget(target);
    setState(reduceReaderState(state, { type: 'open', target }, context));
  }

  // A newer edition of the section can have fewer paragraphs than the stored position expects.
  const paragraphIndex = Math.min(state.paragraphIndex, Math.max(0, paragraphSteps.length - 1));
  const currentSteps = paragraphSteps[paragraphIndex];
  const currentStep = currentSteps && resolveStep(currentSteps, state.cursors[paragraphIndex]);

  const position = useMemo<UnsavedPosition | undefined>(
    () =>
      sectionData &&
      currentStep && {
        bookId: sectionData.bookId,
        sectionId: sectionData.id,
        ref: sectionData.ref,
        refHe: sectionData.refHe,
        paragraphCount: sectionData.paragraphs.length,
        slot: state.slot,
        paragraphIndex,
        layerIndex: currentStep.layerIndex,
        commentIndex: currentStep.commentIndex,
      },
    [sectionData, state.slot, paragraphIndex, currentStep],
  );
  const hasPositionSaveFailed = usePositionSaver(position);

  return {
    state: { ...state, paragraphIndex },
    section,
    paragraphSteps,
    currentStep,
    hasPositionSaveFailed,
    runCommand,
  };
}
