import type { Span } from './alignment';
import { Lexicon } from './Lexicon';
import type { QueryWord } from './query';
import { selectTargets } from './shortlist';
import type { Target, Term } from './targets';

/** The first `wordCount` words of the query name `target`. */
export interface TargetMatch<Value> {
  target: Target<Value>;
  wordCount: number;
  cost: number;
}

/** Two names of one term can follow each other: `Likutei Amarim Tanya`. */
const REPEATED_TERM_COST = 1.5;
const MAX_MATCH_COST = 40;
const WHOLE_TERM_MASK = -1;

/** Finds the targets that the first words of a query name. */
export class TargetIndex<Value> {
  private readonly lexicon = new Lexicon<Term<Value>>();
  private targetCount = 0;

  createTerm(omissionCost: number): Term<Value> {
    return { targets: [], names: [], omissionCost };
  }

  /** Targets are added in order of `rankCost`. */
  addTarget(value: Value, terms: Term<Value>[], rankCost: number): Target<Value> {
    const target = { value, terms, wholeTerm: undefined, rankCost, order: this.targetCount };
    this.targetCount += 1;
    for (const term of terms) term.targets.push(target);
    return target;
  }

  addName(term: Term<Value>, name: string): void {
    if (term.names.includes(name)) return;
    term.names.push(name);
    this.lexicon.addName(term, name);
  }

  /** Adds a name that stands for all the terms of `target`. */
  addWholeName(target: Target<Value>, name: string): void {
    target.wholeTerm ??= { targets: [target], names: [], omissionCost: 0 };
    this.addName(target.wholeTerm, name);
  }

  findMatches(query: readonly QueryWord[]): TargetMatch<Value>[] {
    const spansByTerm = this.lexicon.findSpans(query);
    const matches: TargetMatch<Value>[] = [];
    for (const target of selectTargets(spansByTerm)) {
      listCostsByWordCount(target, spansByTerm, query).forEach((cost, wordCount) => {
        if (cost <= MAX_MATCH_COST) matches.push({ target, wordCount, cost });
      });
    }
    return matches;
  }
}

/** Element `n` is the lowest cost at which the first `n` words of `query` name `target`. The array is sparse. */
function listCostsByWordCount<Value>(
  { terms, wholeTerm, rankCost }: Target<Value>,
  spansByTerm: Map<Term<Value>, Span[]>,
  query: readonly QueryWord[],
): number[] {
  const costs: number[] = [];
  const costsByState = new Map<number, number>();

  /** `usedMask` has one bit for each of `terms` that the words before `position` name. */
  function extendMatch(position: number, usedMask: number, cost: number): void {
    const state = usedMask * (query.length + 1) + position;
    if (cost > MAX_MATCH_COST || cost >= (costsByState.get(state) ?? Infinity)) return;
    costsByState.set(state, cost);
    let totalCost = cost;
    for (let index = 0; index <= terms.length; index += 1) {
      const term = index < terms.length ? terms[index] : wholeTerm;
      if (!term) continue;
      const mask = term === wholeTerm ? WHOLE_TERM_MASK : 1 << index;
      const isUsed = (usedMask & mask) !== 0;
      if (!isUsed) totalCost += term.omissionCost;
      for (const span of spansByTerm.get(term) ?? []) {
        if (span.start !== position) continue;
        extendMatch(span.end, usedMask | mask, cost + span.cost + (isUsed ? REPEATED_TERM_COST : 0));
      }
    }
    if (usedMask !== 0 && totalCost < (costs[position] ?? Infinity)) costs[position] = totalCost;
    const word = query[position];
    if (word) extendMatch(position + 1, usedMask, cost + word.skipCost);
  }

  extendMatch(0, 0, rankCost);
  return costs;
}
