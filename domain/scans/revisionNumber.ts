/**
 * Returns the Unix time in seconds, or more if `revision` has reached it. The server keys an approval by revision,
 * and after an older backup is restored, a counter would give a new text the number of an approved one.
 */
export function getNextRevision(revision: number, now: Date): number {
  return Math.max(revision + 1, Math.floor(now.getTime() / 1000));
}
