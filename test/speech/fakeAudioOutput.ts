/** The native playlist, clip files and system voice in memory. Like the real ones, they report only through events. */
export function createFakeAudioOutput() {
  const files = new Map();
  let listener;
  let fileCount = 0;

  const playlist = {
    uris: [],
    currentIndex: 0,
    playing: false,
    isLoaded: true,
    metadata: undefined,
    isReleased: false,
    get currentStatus() {
      const { currentIndex, playing, isLoaded, uris } = playlist;
      return { currentIndex, playing, trackCount: uris.length, isLoaded, isBuffering: false };
    },
    addListener: (_eventName, callback) => (listener = callback),
    removeAllListeners: () => (listener = undefined),
    add: ({ uri }) => playlist.uris.push(uri),
    play: () => updateStatus({ playing: true }),
    pause: () => updateStatus({ playing: false }),
    skipTo: (currentIndex) => updateStatus({ currentIndex }),
    clear: () => updateStatus({ uris: [], currentIndex: 0, playing: false }),
    setActiveForLockScreen: (_isActive, metadata) => (playlist.metadata = metadata),
    updateLockScreenMetadata: (metadata) => (playlist.metadata = metadata),
    destroy: () => (playlist.metadata = undefined),
    release: () => (playlist.isReleased = true),
    /** What Android reports after the media session's Stop, and iOS while a paused clip loads. */
    unload: () => updateStatus({ playing: false, isLoaded: false }),
    /** Plays the current clip to its end. */
    finishClip() {
      if (playlist.currentIndex < playlist.uris.length - 1) playlist.skipTo(playlist.currentIndex + 1);
      else updateStatus({ playing: false }, { didJustFinish: true });
    },
  };

  function updateStatus(changes, fields = {}) {
    Object.assign(playlist, changes);
    const status = { ...playlist.currentStatus, ...fields };
    void Promise.resolve().then(() => listener?.(status));
  }

  const englishVoice = {
    /** `{ text, onEnd }` while it speaks. */
    speech: undefined,
    detectVoice: async () => true,
    speak: (text, _speed, onEnd) => (englishVoice.speech = { text, onEnd }),
    stop: () => (englishVoice.speech = undefined),
  };

  return {
    files,
    playlist,
    englishVoice,
    openPlaylist: async () => playlist,
    clipFiles: {
      async writeClip(bytes) {
        fileCount += 1;
        files.set(`clip-${fileCount}`, bytes);
        return `clip-${fileCount}`;
      },
      deleteClip: (uri) => files.delete(uri),
      yieldThread: async () => {},
    },
  };
}
