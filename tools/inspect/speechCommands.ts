import { writeFileSync } from 'node:fs';

import { Option, type Command } from 'commander';

import { resolveUserPath } from '@/dev/stack/environment';
import { ACCENTS, type Accent } from '@/domain/speech/accent';
import { splitPhrases, type Phrase, type SpeechLanguage } from '@/domain/speech/phrases';
import { transcribePhrases } from '@/domain/speech/pronunciation/pronounce';
import { synthesizePhrase } from '@/domain/speech/synthesizer';
import { encodeWav } from '@/domain/speech/wav';

import { readInputLines } from './input';
import { printRecords } from './output';
import { readVoicePack } from '../voices/packFiles';

interface SpeechOptions {
  accent: Accent;
  language: SpeechLanguage;
}

function addSpeechCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .addOption(new Option('--accent <ACCENT>').choices(ACCENTS).makeOptionMandatory())
    .addOption(new Option('--language <LANGUAGE>').choices(['he', 'yi']).default('he'));
}

async function readPhrasesByLine(language: SpeechLanguage): Promise<Phrase[][]> {
  const lines = await readInputLines();
  return lines.map((text) => splitPhrases({ language: 'he', text, spans: [] }, { language }));
}

export function addSpeechCommands(program: Command): void {
  addSpeechCommand(program, 'print-phonemes')
    .description('print each line of standard input in IPA')
    .action(async ({ accent, language }: SpeechOptions) => {
      const lines = await readPhrasesByLine(language);
      printRecords(lines.map((phrases) => transcribePhrases(phrases, accent)));
    });

  addSpeechCommand(program, 'synthesize-speech')
    .description('write standard input as a WAV file')
    .option('--speed <N>', 'from 0.5 to 2', Number, 1)
    .requiredOption('--output <FILE>')
    .action(
      async ({ accent, language, speed, output }: SpeechOptions & { speed: number; output: string }) => {
        const voice = readVoicePack(accent);
        const phrases = (await readPhrasesByLine(language)).flat();
        const chunks = phrases.map((phrase) => synthesizePhrase(voice, phrase, speed));
        writeFileSync(resolveUserPath(output), encodeWav(chunks, voice.sampleRate));
      },
    );
}
