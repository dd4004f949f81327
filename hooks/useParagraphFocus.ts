import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/ServicesContext';

import { useTransitionEnd } from './useTransitionEnd';

export type RegisterParagraph = (paragraphIndex: number, view: HostInstance) => void;

/**
 * Puts the screen reader's cursor on the current paragraph when the section appears and on each focus
 * request, which also makes a braille display start again from the first word.
 */
export function useParagraphFocus(paragraphIndex: number, focusRequestCount: number): RegisterParagraph {
  const { screenReader } = useServices();
  const viewsRef = useRef(new Map<number, HostInstance>());

  const focusParagraph = useLatestCallback(() => {
    const view = viewsRef.current.get(paragraphIndex);
    if (view && screenReader.isEnabled.getValue()) screenReader.setFocus(view);
  });
  useEffect(() => {
    // Two frames, because the paragraph is scrolled into view in the first and TalkBack skips off-screen nodes.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(focusParagraph);
    });
    return () => cancelAnimationFrame(frame);
  }, [focusRequestCount, focusParagraph]);
  useTransitionEnd(focusParagraph);

  return useLatestCallback<RegisterParagraph>((index, view) => {
    viewsRef.current.set(index, view);
  });
}
