import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Returns the archive `bytes` with `changes` to its entries; undefined deletes one. */
export function editArchive(bytes, changes, options = { level: 0 }) {
  const entries = Object.entries({ ...unzipSync(bytes), ...changes })
    .filter(([, content]) => content !== undefined)
    .map(([name, content]) => [name, typeof content === 'string' ? strToU8(content) : content]);
  return zipSync(Object.fromEntries(entries), options);
}

export function listArchiveRecords(bytes) {
  return strFromU8(unzipSync(bytes)['records.jsonl']).trimEnd().split('\n').map(JSON.parse);
}

export function editRecords(bytes, changeRecords) {
  const lines = changeRecords(listArchiveRecords(bytes)).map((record) => `${JSON.stringify(record)}\n`);
  return editArchive(bytes, { 'records.jsonl': lines.join('') });
}

/** Applies `changes` to each row of `kind`. */
export function editRows(bytes, kind, changes) {
  return editRecords(bytes, (records) =>
    records.map((record) => (record.kind === kind ? { kind, row: { ...record.row, ...changes } } : record)),
  );
}
