import type { Span } from './alignment';
import { Lexicon } from './Lexicon';
import type { QueryWord } from './query';

/** A part of a title that several targets can share, such as `Rashi` or `Genesis`. */
export interface Term<Value> {
  targets: Target<Value>[];
  names: string[];
  /** The cost of a query that names a target without this term. */
  omissionCost: number;
}

/** A book or a heading. A query names it by some of its `terms` in any order, or by its `wholeTerm`. */
export interface Target<Value> {
  value: Value;
  terms: Term<Value>[];
  wholeTerm: Term<Value> | undefined;
  /** Added to the cost of every match. It is lower for the texts that more people study. */
  rankCost: number;
  /** Breaks ties. */
  order: number;
}

/** The first `wordCount` words of the query name `target`. */
export interface TargetMatch<Value> {
  target: Target<Value>;
  wordCount: number;
  cost: number;
}

/** Two names of one term can follow each other: `Likutei Amarim Tanya`. */
const REPEATED_TERM_COST = 1.5;
const MAX_MATCH_COST = 40;
/** These bound the time of a search. Terms are tried cheapest first, and their targets in order of rank. */
const MAX_LEADING_TERM_COUNT = 30;
const MAX_TARGET_COUNT = 120;
const MAX_TARGET_COUNT_PER_TERM = 24;
const MAX_SCANNED_TARGET_COUNT = 200;
/** A span that explains one more word is worth this much more cost. */
const WORD_VALUE = 6;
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
    for (const target of selectTargets(spansByTerm, query)) {
      listCostsByWordCount(target, spansByTerm, query).forEach((cost, wordCount) => {
        if (cost <= MAX_MATCH_COST) matches.push({ target, wordCount, cost });
      });
    }
    return matches;
  }
}

/** Lists the terms that can start the query, with the likeliest first. */
function listLeadingTerms<Value>(
  spansByTerm: Map<Term<Value>, Span[]>,
  query: readonly QueryWord[],
): { term: Term<Value>; end: number }[] {
  const lastStart = query.findIndex((word) => word.skipCost === Infinity);
  const entries: { term: Term<Value>; end: number; score: number }[] = [];
  spansByTerm.forEach((spans, term) => {
    let score = Infinity;
    let end = Infinity;
    for (const span of spans) {
      if (lastStart >= 0 && span.start > lastStart) continue;
      score = Math.min(score, span.cost - span.end * WORD_VALUE);
      end = Math.min(end, span.end);
    }
    if (score < Infinity) entries.push({ term, end, score: score + (term.targets[0]?.rankCost ?? 0) });
  });
  return entries.sort((first, second) => first.score - second.score).slice(0, MAX_LEADING_TERM_COUNT);
}

/** Selects the first targets of each leading term, and those with another term that a later word names. */
function selectTargets<Value>(
  spansByTerm: Map<Term<Value>, Span[]>,
  query: readonly QueryWord[],
): Set<Target<Value>> {
  const targets = new Set<Target<Value>>();
  listLeadingTerms(spansByTerm, query).forEach(({ term, end }, termIndex) => {
    if (targets.size >= MAX_TARGET_COUNT) return;
    const maxCount = Math.ceil(MAX_TARGET_COUNT_PER_TERM / (termIndex + 1));
    for (const target of term.targets.slice(0, maxCount)) targets.add(target);
    if (end === query.length || term.targets.length <= maxCount) return;

    const isNamedLater = (other: Term<Value>): boolean =>
      other !== term && (spansByTerm.get(other)?.some((span) => span.start >= end) ?? false);
    let addedCount = 0;
    for (const target of term.targets.slice(maxCount, MAX_SCANNED_TARGET_COUNT)) {
      if (!target.terms.some(isNamedLater)) continue;
      targets.add(target);
      addedCount += 1;
      if (addedCount === MAX_TARGET_COUNT_PER_TERM) break;
    }
  });
  return targets;
}

/** Element `n` is the lowest cost at which the first `n` words of `query` name `target`. The array is sparse. */
function listCostsByWordCount<Value>(
  { terms, wholeTerm, rankCost }: Target<Value>,
  spansByTerm: Map<Term<Value>, Span[]>,
  query: readonly QueryWord[],
): number[] {
  const costs: number[] = [];

  /** `usedMask` has one bit for each of `terms` that the words before `position` name. */
  function extendMatch(position: number, usedMask: number, cost: number): void {
    if (cost > MAX_MATCH_COST) return;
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
