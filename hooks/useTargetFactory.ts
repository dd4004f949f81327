import { useCycles } from '@/context/CyclesContext';
import { getInitialSlot } from '@/domain/cycles/defaultCycles';
import { findBookPosition, type ReaderTarget } from '@/domain/reader/position';

import { useUnarrangedCatalog } from './useCatalog';
import { usePositions } from './usePositions';

interface TargetFactory {
  /** Opens the book at `location`, on the slot that the book last used or that suits it. */
  createTarget: (bookId: string, location: Partial<ReaderTarget>) => ReaderTarget;
  /** Opens the book where the user left off, or at its start. */
  createResumeTarget: (bookId: string) => ReaderTarget;
}

export function useTargetFactory(): TargetFactory {
  const { cycles } = useCycles();
  const positions = usePositions();
  const catalog = useUnarrangedCatalog().data;

  function createTarget(bookId: string, location: Partial<ReaderTarget>): ReaderTarget {
    const categoryId = catalog?.books.find(({ id }) => id === bookId)?.categoryId ?? '';
    const slot = findBookPosition(positions, bookId)?.slot ?? getInitialSlot(categoryId, cycles);
    return { bookId, slot, paragraphIndex: 0, layerIndex: 0, commentIndex: 0, ...location };
  }
  return {
    createTarget,
    createResumeTarget: (bookId) => findBookPosition(positions, bookId) ?? createTarget(bookId, {}),
  };
}
