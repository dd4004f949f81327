import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { LibraryEdit } from '@/domain/library/arrangement';
import { appendLibraryEdit, deleteLibraryEdits } from '@/services/storage/libraryEdits';

import { useRequiredContext } from './requiredContext';
import { useDatabase } from './ServicesContext';

interface ArrangementContextValue {
  edits: readonly LibraryEdit[];
  /** Stores `edit` and then applies it. */
  addEdit: (edit: LibraryEdit) => Promise<void>;
  restoreArrangement: () => Promise<void>;
}

const ArrangementContext = createContext<ArrangementContextValue | null>(null);

export function ArrangementProvider({
  initialEdits,
  children,
}: {
  initialEdits: LibraryEdit[];
  children: ReactNode;
}): ReactElement {
  const database = useDatabase();
  const [edits, setEdits] = useState(initialEdits);
  const value = useMemo<ArrangementContextValue>(
    () => ({
      edits,
      async addEdit(edit) {
        await appendLibraryEdit(database, edit);
        setEdits((current) => [...current, edit]);
      },
      async restoreArrangement() {
        await deleteLibraryEdits(database);
        setEdits([]);
      },
    }),
    [database, edits],
  );
  return <ArrangementContext value={value}>{children}</ArrangementContext>;
}

export function useArrangement(): ArrangementContextValue {
  return useRequiredContext(ArrangementContext, 'ArrangementProvider');
}
