import { splitPhrases, type Phrase } from '@/domain/speech/phrases';
import { splitEnglishText } from '@/domain/speech/playback/english';
import { synthesizePhrase } from '@/domain/speech/synthesizer';
import type { VoicePack } from '@/domain/speech/voicePack';
import { encodeWav } from '@/domain/speech/wav';

import type { ClipFileStore } from './audioOutput';
import type { SpeechRequest, Utterance } from './speaker';

/** Pauses are inside the clips, because no timer could make them. */
const UTTERANCE_GAP_SECONDS = 0.4;
const ENGLISH_CHARACTERS_PER_SECOND = 15;
/** Outlasts the longest English segment at the lowest speed, also when it is restarted after a pause. */
const SILENCE_SECONDS = 120;
const SILENCE_SAMPLE_RATE = 8000;

export interface Clip {
  uri: string;
  durationSeconds: number;
  utterance: Utterance;
  /** For the system voice, which cannot write a file. The clip's own audio is then silence. */
  englishText?: string;
}

/** Turns the utterances of one request into WAV files, and owns those files. */
export class ClipRenderer {
  private readonly request: SpeechRequest;
  private readonly voicePack: VoicePack;
  private readonly files: ClipFileStore;
  private readonly fileUris = new Set<string>();
  private utterance: Utterance | undefined;
  private phrases: Phrase[] = [];
  private englishSegments: string[] = [];
  private silenceUri: string | undefined;
  private isDisposed = false;

  constructor(request: SpeechRequest, voicePack: VoicePack, files: ClipFileStore) {
    this.request = request;
    this.voicePack = voicePack;
    this.files = files;
  }

  /**
   * Resolves to the next clip, which ends with the first phrase that reaches `targetSeconds` or with its
   * utterance, or to undefined after the last. A rejection consumes no text.
   */
  async renderClip(targetSeconds: number): Promise<Clip | undefined> {
    while (this.phrases.length === 0 && this.englishSegments.length === 0) {
      this.utterance = await this.request.readUtterance();
      if (!this.utterance || this.isDisposed) return undefined;
      const { text, isYiddish } = this.utterance;
      if (text.language === 'en') this.englishSegments = splitEnglishText(text.text);
      else this.phrases = splitPhrases(text, isYiddish ? { language: 'yi' } : undefined);
    }
    if (!this.utterance) return undefined;
    return this.phrases.length > 0
      ? this.renderPhrases(this.utterance, targetSeconds)
      : this.renderSilence(this.utterance);
  }

  deleteClip({ uri }: Clip): void {
    if (uri !== this.silenceUri && this.fileUris.delete(uri)) this.files.deleteClip(uri);
  }

  dispose(): void {
    this.isDisposed = true;
    for (const uri of this.fileUris) this.files.deleteClip(uri);
    this.fileUris.clear();
  }

  private async renderPhrases(utterance: Utterance, targetSeconds: number): Promise<Clip | undefined> {
    const { sampleRate } = this.voicePack;
    const { speed } = this.request;
    const chunks: Int16Array[] = [];
    let durationSeconds = 0;
    for (const phrase of this.phrases) {
      const samples = synthesizePhrase(this.voicePack, phrase, speed);
      chunks.push(samples);
      durationSeconds += samples.length / sampleRate;
      if (durationSeconds >= targetSeconds) break;
      await this.files.yieldThread();
      if (this.isDisposed) return undefined;
    }
    const remainingPhrases = this.phrases.slice(chunks.length);
    if (remainingPhrases.length === 0) {
      chunks.push(new Int16Array(Math.round((UTTERANCE_GAP_SECONDS * sampleRate) / speed)));
    }
    const uri = await this.writeFile(encodeWav(chunks, sampleRate));
    this.phrases = remainingPhrases;
    return { uri, durationSeconds, utterance };
  }

  private async renderSilence(utterance: Utterance): Promise<Clip> {
    this.silenceUri ??= await this.writeFile(
      encodeWav([new Int16Array(SILENCE_SECONDS * SILENCE_SAMPLE_RATE)], SILENCE_SAMPLE_RATE),
    );
    await this.files.yieldThread();
    const englishText = this.englishSegments.shift() ?? '';
    const durationSeconds = englishText.length / ENGLISH_CHARACTERS_PER_SECOND / this.request.speed;
    return { uri: this.silenceUri, durationSeconds, utterance, englishText };
  }

  private async writeFile(bytes: Uint8Array): Promise<string> {
    const uri = await this.files.writeClip(bytes);
    if (this.isDisposed) this.files.deleteClip(uri);
    else this.fileUris.add(uri);
    return uri;
  }
}
