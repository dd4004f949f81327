import { Command } from 'commander';

import { addBrailleCommands } from './brailleCommands';
import { addMarkCommands } from './markCommands';
import { addReaderCommands } from './readerCommands';
import { addScanCommands } from './scanCommands';
import { addScheduleCommands } from './scheduleCommands';
import { addSearchCommands } from './searchCommands';
import { addSpeechCommands } from './speechCommands';

const program = new Command('inspect').description(
  "Runs the app's own domain and API code against the server at API_URL.",
);
addReaderCommands(program);
addMarkCommands(program);
addBrailleCommands(program);
addScheduleCommands(program);
addSearchCommands(program);
addScanCommands(program);
addSpeechCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
