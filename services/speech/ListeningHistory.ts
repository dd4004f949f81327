import type { ListeningPosition } from '@/domain/speech/playback/position';
import type { Observable } from '@/services/device/observable';
import { createObservableValue } from '@/services/device/observableValue';
import type { Database } from '@/services/storage/database';
import {
  deleteListeningPosition,
  readListeningPositions,
  writeListeningPosition,
} from '@/services/storage/listeningPositions';

/** The listening positions, one per book and the most recent first. A failed write never interrupts speech. */
export class ListeningHistory implements Observable<readonly ListeningPosition[]> {
  private readonly positions = createObservableValue<readonly ListeningPosition[]>([]);
  private readonly database: Database;

  readonly getValue = this.positions.getValue;
  readonly subscribe = this.positions.subscribe;

  constructor(database: Database) {
    this.database = database;
  }

  async restoreState(): Promise<void> {
    this.positions.setValue(await readListeningPositions(this.database));
  }

  savePosition(position: ListeningPosition): void {
    this.positions.setValue([position, ...this.listOtherPositions(position.bookId)]);
    writeListeningPosition(this.database, position).catch(logFailure);
  }

  deletePosition(bookId: string): void {
    this.positions.setValue(this.listOtherPositions(bookId));
    deleteListeningPosition(this.database, bookId).catch(logFailure);
  }

  private listOtherPositions(bookId: string): ListeningPosition[] {
    return this.getValue().filter((position) => position.bookId !== bookId);
  }
}

function logFailure(error: unknown): void {
  console.warn('the listening position was not written', error);
}
