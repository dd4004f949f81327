import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { Cycle, CyclesBySlot } from '@/domain/cycles/cycle';
import { writeCycle } from '@/services/storage/cycles';

import { useRequiredContext } from './requiredContext';
import { useDatabase } from './ServicesContext';

interface CyclesContextValue {
  cycles: CyclesBySlot;
  /** Replaces the cycle in `cycle.slot` at once, and rejects if it could not be stored. */
  saveCycle: (cycle: Cycle) => Promise<void>;
}

const CyclesContext = createContext<CyclesContextValue | null>(null);

interface CyclesProviderProps {
  initialCycles: CyclesBySlot;
  children: ReactNode;
}

export function CyclesProvider({ initialCycles, children }: CyclesProviderProps): ReactElement {
  const database = useDatabase();
  const [cycles, setCycles] = useState(initialCycles);
  const value = useMemo<CyclesContextValue>(
    () => ({
      cycles,
      saveCycle(cycle) {
        setCycles((current) => ({ ...current, [cycle.slot]: cycle }));
        return writeCycle(database, cycle);
      },
    }),
    [cycles, database],
  );
  return <CyclesContext value={value}>{children}</CyclesContext>;
}

export function useCycles(): CyclesContextValue {
  return useRequiredContext(CyclesContext, 'CyclesProvider');
}
