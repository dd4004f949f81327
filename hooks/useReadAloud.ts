import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeech } from '@/context/SpeechContext';
import { getParagraphStart } from '@/domain/speech/playback/position';
import type { FailedPlayback } from '@/services/speech/playback';

import type { Reader } from './useReader';

export interface ReadAloud {
  /** The failure of the last press of the button. Its notice lies beside that button, and takes the cursor. */
  buttonFailure: FailedPlayback | undefined;
  startFromButton: () => void;
  /** A failure replaces the paragraph's label, since the Reader never announces. */
  startFromParagraph: (paragraphIndex: number) => void;
  /** Pauses any book or resumes this one, or else starts from the current paragraph. */
  toggleSpeech: () => void;
}

/** The Reader's ways to start speech. */
export function useReadAloud({ position, state, runCommand }: Reader): ReadAloud {
  const { controller, voices } = useSpeech();
  const { screenReader } = useServices();
  const { accent } = useSettings().settings;
  const [buttonFailure, setButtonFailure] = useState<FailedPlayback>();

  function isAwaitingDownload({ failure }: FailedPlayback): boolean {
    return failure === 'voiceMissing' && !!voices.downloads.getValue()[accent];
  }

  // A notice does not follow the user to another page, unless it shows the voice's download.
  const dismissFailure = useLatestCallback(() => {
    const playback = controller.playback.getValue();
    if (playback?.status === 'failed' && !isAwaitingDownload(playback)) controller.stopPlayback();
  });
  useEffect(() => dismissFailure, [state.sectionId, dismissFailure]);

  // Speech starts on the voice's arrival only if the user has stayed in this book since asking.
  const disableAutoStart = useCallback(() => controller.setAutoStart(false), [controller]);
  useFocusEffect(useCallback(() => disableAutoStart, [disableAutoStart]));
  useEffect(() => disableAutoStart, [state.bookId, disableAutoStart]);

  async function startPlayback(paragraphIndex: number): Promise<FailedPlayback | undefined> {
    // Asking again accepts the offer of the download, so that a braille reader need not leave the paragraph.
    const playback = controller.playback.getValue();
    const isOffered = playback?.status === 'failed' && playback.failure === 'voiceMissing';
    // A download that was paused or has failed continues.
    if (isOffered || voices.downloads.getValue()[accent]) voices.downloadVoice(accent);
    controller.setAutoStart(true);
    return position && controller.startPlayback(getParagraphStart(position, paragraphIndex));
  }

  const showFailure = useLatestCallback((playback: FailedPlayback | undefined, paragraphIndex: number) => {
    // The cursor is never pulled back to a paragraph that the user has left in the meantime.
    const isCurrent =
      playback?.position.sectionId === position?.sectionId && paragraphIndex === state.paragraphIndex;
    if (!playback || !isCurrent || !screenReader.isEnabled.getValue()) return;
    runCommand({
      type: 'showStatus',
      paragraphIndex,
      status: isAwaitingDownload(playback) ? 'voiceDownloading' : playback.failure,
    });
  });

  function startFromParagraph(paragraphIndex: number): void {
    runCommand({ type: 'observeParagraph', paragraphIndex });
    void startPlayback(paragraphIndex).then((playback) => showFailure(playback, paragraphIndex));
  }

  return {
    buttonFailure,
    startFromButton: () => void startPlayback(state.paragraphIndex).then(setButtonFailure),
    startFromParagraph,
    toggleSpeech() {
      const playback = controller.playback.getValue();
      const isOtherBookPaused = playback?.status === 'paused' && playback.position.bookId !== state.bookId;
      if (isOtherBookPaused || !controller.togglePause()) startFromParagraph(state.paragraphIndex);
    },
  };
}
