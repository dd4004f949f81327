/** Writes one record per line, with the line breaks inside a record as spaces. */
export function printRecords(records: readonly string[]): void {
  process.stdout.write(records.map((record) => `${record.replace(/\r?\n/g, ' ')}\n`).join(''));
}
