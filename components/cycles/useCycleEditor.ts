import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useCycles } from '@/context/CyclesContext';
import type { Cycle, Slot } from '@/domain/cycles/cycle';

/** Returns the cycle in `slot` and a function that replaces it at once and reports a failed write. */
export function useCycleEditor(slot: Slot): [Cycle, (cycle: Cycle) => void] {
  const { cycles, saveCycle } = useCycles();
  const reportSave = useSaveReporter();
  return [cycles[slot], (cycle) => reportSave(saveCycle(cycle))];
}
