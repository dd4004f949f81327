import type { Accent } from '@/domain/speech/accent';
import type { FileStore } from '@/services/downloads/types';
import type { Database } from '@/services/storage/database';
import { readVoice } from '@/services/storage/voices';

import type { VoiceLibrary } from './VoiceLibrary';

interface VoicePackSources {
  database: Database;
  voiceFileStore: FileStore;
}

/** Reads voice packs from disk, and keeps the latest in memory until its voice is removed. */
export class VoicePackLoader {
  private readonly sources: VoicePackSources;
  private readonly downloads: VoiceLibrary['downloads'];
  private loadedPack: { accent: Accent; bytes: Uint8Array } | undefined;

  constructor(sources: VoicePackSources, downloads: VoiceLibrary['downloads']) {
    this.sources = sources;
    this.downloads = downloads;
    downloads.subscribe(() => {
      if (this.loadedPack && !this.isComplete(this.loadedPack.accent)) this.loadedPack = undefined;
    });
  }

  /** Resolves to undefined unless the download is complete. Never uses the network. */
  async loadVoicePack(accent: Accent): Promise<Uint8Array | undefined> {
    const row = await readVoice(this.sources.database, accent);
    if (!row || !this.isComplete(accent)) return undefined;
    if (this.loadedPack?.accent === accent) return this.loadedPack.bytes;
    const bytes = await this.sources.voiceFileStore.readBytes(row.sha256, 0, row.byteCount);
    this.loadedPack = { accent, bytes };
    return bytes;
  }

  private isComplete(accent: Accent): boolean {
    return this.downloads.getValue()[accent]?.state === 'complete';
  }
}
