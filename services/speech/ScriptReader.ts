import { findPassageIndex, type Passage } from '@/domain/speech/playback/passages';

import { loadScript, type Script, type ScriptRequest, type ScriptSources } from './script';

/** A passage in its section. */
export interface Cue {
  script: Script;
  passage: Passage;
}

/** Yields the passages from a position on, and loads each next section when its turn comes. */
export class ScriptReader {
  /** The section that is being read. */
  script: Script;
  private readonly sources: ScriptSources;
  private readonly request: ScriptRequest;
  private passageIndex: number;

  constructor(sources: ScriptSources, request: ScriptRequest, script: Script) {
    this.sources = sources;
    this.request = request;
    this.script = script;
    this.passageIndex = findPassageIndex(script.passages, request.position);
  }

  /** Resolves to undefined after the last passage. A rejection consumes nothing. */
  async readCue(): Promise<Cue | undefined> {
    const { options, signal } = this.request;
    while (this.passageIndex >= this.script.passages.length) {
      const position = this.script.nextStart;
      if (!position || !options.continueChapter || signal.aborted) return undefined;
      this.script = await loadScript(this.sources, { ...this.request, position });
      this.passageIndex = 0;
    }
    const passage = this.script.passages[this.passageIndex];
    this.passageIndex += 1;
    return passage && { script: this.script, passage };
  }
}
