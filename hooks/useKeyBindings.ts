import type { KeyBinding } from '@/domain/keys/keyBinding';
import { deleteKeyBinding, readKeyBindings, writeKeyBinding } from '@/services/storage/keyBindings';

import { useStoredList } from './useStoredList';

interface KeyBindings {
  bindings: readonly KeyBinding[];
  saveBinding: (binding: KeyBinding) => Promise<void>;
  removeBinding: (keyName: string) => Promise<void>;
}

export function useKeyBindings(): KeyBindings {
  const { items, applyWrite } = useStoredList('keyBindings', readKeyBindings);
  return {
    bindings: items,
    saveBinding: (binding) => applyWrite((database) => writeKeyBinding(database, binding)),
    removeBinding: (keyName) => applyWrite((database) => deleteKeyBinding(database, keyName)),
  };
}
