import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useCycles } from '@/context/CyclesContext';
import { useSettings } from '@/context/SettingsContext';
import { listSectionSteps, resolveStep, type CycleStep, type CycleSteps } from '@/domain/cycles/steps';
import type { MarkOptions } from '@/domain/hebrew/marks';
import { findSectionOutline, type SectionOutline } from '@/domain/library/contents';
import type { ReaderTarget } from '@/domain/reader/position';
import {
  createReaderState,
  reduceReaderState,
  type ReaderCommand,
  type ReaderState,
} from '@/domain/reader/reducer';

import { useBookContents } from './useBookContents';
import { usePositionSaver, type UnsavedPosition } from './usePositionSaver';
import { useSection, type SectionResource } from './useSection';
import { useStructuralSharing } from './useStructuralSharing';

export type RunCommand = (command: ReaderCommand) => void;

export interface Reader {
  state: ReaderState;
  section: SectionResource;
  outline: SectionOutline | undefined;
  paragraphSteps: readonly CycleSteps[];
  marks: MarkOptions;
  /** The step that the current paragraph shows. */
  currentStep: CycleStep | undefined;
  hasPositionSaveFailed: boolean;
  /** Has a stable identity, so that it never causes a paragraph to render. */
  runCommand: RunCommand;
}

/** Holds the Reader's state, opens `target` whenever it changes, and saves the position on every move. */
export function useReader(target: ReaderTarget): Reader {
  const { cycles } = useCycles();
  const { textLang, granularity, vowelMode, showDots } = useSettings().settings;
  const [state, setState] = useState(() => createReaderState(target, cycles));
  const section = useSection(state.sectionId, state.slot);
  const sectionData = section.data;
  const { layers } = cycles[state.slot];

  const listedSteps = useMemo(
    () => (sectionData ? listSectionSteps(sectionData, layers, { textLang, granularity }) : []),
    [sectionData, layers, textLang, granularity],
  );
  // Commentaries of other cycles arrive in the background and must not render the paragraphs again.
  const paragraphSteps = useStructuralSharing(listedSteps);
  // The contents can place a section that is still loading or is not on the phone.
  const contents = useBookContents(state.bookId).data;
  const outline = sectionData ?? (contents && findSectionOutline(contents, state.sectionId));
  const marks = useMemo(() => ({ vowelMode, showDots }), [vowelMode, showDots]);
  const context = { cycles, adjacentSections: outline, paragraphSteps };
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
    outline,
    paragraphSteps,
    marks,
    currentStep,
    hasPositionSaveFailed,
    runCommand,
  };
}
