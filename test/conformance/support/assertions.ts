import assert from 'node:assert/strict';

const REPORTED_PROBLEM_COUNT = 8;

/** Fails with the number of `problems` and the first few, since a fault can repeat in thousands of segments. */
export function assertNoProblems(problems: string[]): void {
  const examples = problems.slice(0, REPORTED_PROBLEM_COUNT).join('\n');
  assert.ok(problems.length === 0, `${problems.length} problems, starting with:\n${examples}`);
}
