import { Option, type Command } from 'commander';

import { stripMarks } from '@/domain/hebrew/marks';
import { VOWEL_MODES, type VowelMode } from '@/domain/settings/settings';

import { readInputLines } from './input';
import { printRecords } from './output';

export function addMarkCommands(program: Command): void {
  program
    .command('strip-marks')
    .description('print each line of standard input in a vowel mode')
    .addOption(new Option('--mode <MODE>').choices(VOWEL_MODES).makeOptionMandatory())
    .option('--no-dots', 'remove dagesh, rafe and the shin and sin dots')
    .action(async ({ mode, dots }: { mode: VowelMode; dots: boolean }) => {
      const lines = await readInputLines();
      printRecords(lines.map((line) => stripMarks(line, { vowelMode: mode, showDots: dots })));
    });
}
