import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/ServicesContext';

import type { RunCommand } from './useReader';
import { useTransitionEnd } from './useTransitionEnd';

/** How long to wait for the focus event that confirms a request. */
const FOCUS_TIMEOUT_MS = 700;
const NATIVE_ID_PREFIX = 'paragraph-';

export type RegisterParagraph = (paragraphIndex: number, view: HostInstance) => void;

interface ParagraphFocus {
  registerParagraph: RegisterParagraph;
  /** Takes the `nativeID` of the element on which the screen reader's cursor has landed. */
  handleElementFocus: (nativeId: string) => void;
}

export function getParagraphNativeId(paragraphIndex: number): string {
  return `${NATIVE_ID_PREFIX}${paragraphIndex}`;
}

/**
 * Keeps the position and the screen reader's cursor together. The cursor is put on the current paragraph
 * when the section appears and on each focus request, which also restarts the braille line. Otherwise the
 * position follows the cursor.
 */
export function useParagraphFocus(
  paragraphIndex: number,
  focusRequestCount: number,
  runCommand: RunCommand,
): ParagraphFocus {
  const { screenReader } = useServices();
  const viewsRef = useRef(new Map<number, HostInstance>());
  // While the screen appears, the screen reader chooses an element itself, which must not become the position.
  const isRestoringRef = useRef(true);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const focusParagraph = useLatestCallback(() => {
    const view = viewsRef.current.get(paragraphIndex);
    if (view && screenReader.isEnabled.getValue()) screenReader.setFocus(view);
  });

  const finishRestoring = useLatestCallback(() => {
    clearTimeout(timerRef.current);
    isRestoringRef.current = false;
  });

  /** Ignores other focus events until the request is confirmed, and repeats it once if it is not. */
  const awaitConfirmation = useLatestCallback(() => {
    clearTimeout(timerRef.current);
    isRestoringRef.current = true;
    timerRef.current = setTimeout(() => {
      focusParagraph();
      timerRef.current = setTimeout(finishRestoring, FOCUS_TIMEOUT_MS);
    }, FOCUS_TIMEOUT_MS);
  });

  useFocusEffect(
    useCallback(() => {
      awaitConfirmation();
      return () => clearTimeout(timerRef.current);
    }, [awaitConfirmation]),
  );
  useTransitionEnd(() => {
    // VoiceOver sends no event for the element that already has its cursor, so a confirmed request is not awaited again.
    if (isRestoringRef.current) awaitConfirmation();
    focusParagraph();
  });
  useEffect(() => {
    // Two frames, because the paragraph is scrolled into view in the first and TalkBack skips off-screen nodes.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(focusParagraph);
    });
    return () => cancelAnimationFrame(frame);
  }, [focusRequestCount, focusParagraph]);

  const registerParagraph = useLatestCallback<RegisterParagraph>((index, view) => {
    viewsRef.current.set(index, view);
  });

  function handleElementFocus(nativeId: string): void {
    if (!nativeId.startsWith(NATIVE_ID_PREFIX)) return;
    const focusedIndex = Number(nativeId.slice(NATIVE_ID_PREFIX.length));
    if (isRestoringRef.current && focusedIndex !== paragraphIndex) return;
    finishRestoring();
    runCommand({ type: 'observeParagraph', paragraphIndex: focusedIndex });
  }

  return { registerParagraph, handleElementFocus };
}
