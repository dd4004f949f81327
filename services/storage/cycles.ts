import { cycleSchema, type Cycle, type CyclesBySlot } from '@/domain/cycles/cycle';
import { DEFAULT_CYCLES } from '@/domain/cycles/defaultCycles';

import type { Database } from './database';
import { cyclesTable } from './schema';

export async function readCycles(database: Database): Promise<CyclesBySlot> {
  const cycles = { ...DEFAULT_CYCLES };
  for (const row of await database.select().from(cyclesTable)) {
    const cycle = cycleSchema.parse(row);
    cycles[cycle.slot] = cycle;
  }
  return cycles;
}

export async function writeCycle(database: Database, cycle: Cycle): Promise<void> {
  await database
    .insert(cyclesTable)
    .values(cycle)
    .onConflictDoUpdate({ target: cyclesTable.slot, set: cycle });
}
