import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useCycles } from '@/context/CyclesContext';
import { useSettings } from '@/context/SettingsContext';
import { listSectionSteps, resolveStep, type CycleStep, type CycleSteps } from '@/domain/cycles/steps';
import type { MarkOptions } from '@/domain/hebrew/marks';
import {
  findSectionOutline,
  getDisplayRefs,
  getOwnOutline,
  type SectionOutline,
} from '@/domain/library/contents';
import type { ReaderTarget, UnsavedPosition } from '@/domain/reader/position';
import {
  createReaderState,
  reduceReaderState,
  resolveLocation,
  type ReaderCommand,
  type ReaderState,
} from '@/domain/reader/reducer';
import { getBookMarkOptions } from '@/domain/settings/settings';
import { bracketInstructions } from '@/domain/text/instructions';
import { RequestError } from '@/services/api/client';

import { useBookContents } from './useBookContents';
import { usePositionSaver } from './usePositionSaver';
import { useSection, type SectionResource } from './useSection';
import { useStructuralSharing } from './useStructuralSharing';

export type RunCommand = (command: ReaderCommand) => void;

export interface Reader {
  state: ReaderState;
  section: SectionResource;
  /** The section's names and neighbours as the user has arranged them, known even while its text is not. */
  outline: SectionOutline | undefined;
  paragraphSteps: readonly CycleSteps[];
  marks: MarkOptions;
  /** The step that the current paragraph shows. */
  currentStep: CycleStep | undefined;
  /** Undefined until the section has loaded. */
  position: UnsavedPosition | undefined;
  hasPositionSaveFailed: boolean;
  /** Has a stable identity, so that it never causes a paragraph to render. */
  runCommand: RunCommand;
}

/** Loads the section of `state`, which is the book's first if the state names none. */
function useReaderSection({ bookId, sectionId, slot }: ReaderState): Pick<Reader, 'section' | 'outline'> {
  const contents = useBookContents(bookId, sectionId);
  const resolvedId = sectionId ?? contents.data?.sections[0]?.id;
  const section = useSection(bookId, resolvedId, slot);
  if (resolvedId) {
    return {
      section,
      outline:
        (contents.data && findSectionOutline(contents.data, resolvedId)) ??
        (section.data && getOwnOutline(section.data)),
    };
  }
  const error = contents.data
    ? new RequestError('no_text', `book ${bookId} has no sections`)
    : contents.error;
  return { section: { ...section, error, retry: contents.retry }, outline: undefined };
}

function useMarkOptions(bookId: string): MarkOptions {
  const { settings } = useSettings();
  return useMemo(() => getBookMarkOptions(settings, bookId), [settings, bookId]);
}

/** Holds the Reader's state, opens `target` whenever it changes, and saves the position on every move. */
export function useReader(target: ReaderTarget): Reader {
  const { cycles } = useCycles();
  const { textLang, granularity } = useSettings().settings;
  const [storedState, setState] = useState(() => createReaderState(target, cycles));
  const marks = useMarkOptions(storedState.bookId);
  const { section, outline } = useReaderSection(storedState);
  const sectionData = section.data;
  const state = resolveLocation(storedState, sectionData);
  const { slot, paragraphIndex, portion } = state;
  const { layers } = cycles[slot];

  const listedSteps = useMemo(
    () =>
      sectionData
        ? listSectionSteps(bracketInstructions(sectionData), layers, { textLang, granularity })
        : [],
    [sectionData, layers, textLang, granularity],
  );
  // Commentaries of other cycles arrive in the background and must not render the paragraphs again.
  const paragraphSteps = useStructuralSharing(listedSteps);

  const context = { cycles, adjacentSections: outline, paragraphSteps };
  const runCommand = useLatestCallback<RunCommand>((command) =>
    setState((current) => reduceReaderState(resolveLocation(current, sectionData), command, context)),
  );

  const [openedTarget, setOpenedTarget] = useState(target);
  if (target !== openedTarget) {
    setOpenedTarget(target);
    setState(reduceReaderState(state, { type: 'open', target }, context));
  }

  const currentSteps = paragraphSteps[paragraphIndex];
  const currentStep = currentSteps && resolveStep(currentSteps, state.cursors[paragraphIndex]);
  const position = useMemo<UnsavedPosition | undefined>(
    () =>
      sectionData &&
      currentStep && {
        bookId: sectionData.bookId,
        sectionId: sectionData.id,
        ...getDisplayRefs(sectionData.categoryId, sectionData),
        paragraphCount: sectionData.paragraphs.length,
        slot,
        paragraphIndex,
        layerIndex: currentStep.layerIndex,
        commentIndex: currentStep.commentIndex,
        portion,
      },
    [sectionData, slot, paragraphIndex, currentStep, portion],
  );
  const hasPositionSaveFailed = usePositionSaver(position, target);

  return {
    state,
    section,
    outline,
    paragraphSteps,
    marks,
    currentStep,
    position,
    hasPositionSaveFailed,
    runCommand,
  };
}
