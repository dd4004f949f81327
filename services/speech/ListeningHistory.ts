import type { ListeningPosition } from '@/domain/speech/playback/position';
import type { Database } from '@/services/storage/database';
import {
  deleteListeningPosition,
  readListeningPositions,
  writeListeningPosition,
} from '@/services/storage/listeningPositions';

import { ValueStore } from './ValueStore';

/** The listening positions, one per book and the most recent first. A failed write never interrupts speech. */
export class ListeningHistory extends ValueStore<readonly ListeningPosition[]> {
  private readonly database: Database;

  constructor(database: Database) {
    super([]);
    this.database = database;
  }

  async restoreState(): Promise<void> {
    this.setValue(await readListeningPositions(this.database));
  }

  savePosition(position: ListeningPosition): void {
    this.setValue([position, ...this.listOtherPositions(position.bookId)]);
    writeListeningPosition(this.database, position).catch(logFailure);
  }

  deletePosition(bookId: string): void {
    this.setValue(this.listOtherPositions(bookId));
    deleteListeningPosition(this.database, bookId).catch(logFailure);
  }

  private listOtherPositions(bookId: string): ListeningPosition[] {
    return this.getValue().filter((position) => position.bookId !== bookId);
  }
}

function logFailure(error: unknown): void {
  console.warn('the listening position was not written', error);
}
