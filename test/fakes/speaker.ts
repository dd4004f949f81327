/** A `Speaker` that makes no sound. It stays on each utterance until the test finishes it. */
export function createFakeSpeaker() {
  const speaker = {
    /** Every utterance that has started, in order. */
    utterances: [],
    request: undefined,
    /** One of `stopped`, `playing` and `paused`. */
    state: 'stopped',
    isEnglishVoiceInstalled: true,

    hasEnglishVoice: async () => speaker.isEnglishVoiceInstalled,
    speak(request) {
      speaker.request = request;
      speaker.state = 'playing';
      void speaker.finishUtterance();
    },
    pause: () => speaker.request && (speaker.state = 'paused'),
    resume: () => speaker.request && (speaker.state = 'playing'),
    stop() {
      speaker.request = undefined;
      speaker.state = 'stopped';
    },

    listTexts: () => speaker.utterances.map(({ text }) => text.text),
    async finishUtterance() {
      const { request } = speaker;
      try {
        const utterance = await request.readUtterance();
        if (speaker.request !== request) return;
        if (!utterance) return request.onEnd();
        speaker.utterances.push(utterance);
        utterance.onStart();
      } catch (error) {
        request.onEnd(error);
      }
    },
  };
  return speaker;
}
