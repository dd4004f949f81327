import type { Span } from './alignment';
import type { Target, Term } from './targets';

/** A span that explains one more word is worth this much more cost. */
const WORD_VALUE = 14;
/** These bound the time of a search. The targets of a term are in order of rank. */
const MAX_TERM_COUNT = 40;
const MAX_TARGET_COUNT_PER_TERM = 110;
const MAX_ESTIMATE_COUNT = 500;
const SHORTLIST_LENGTH = 50;

function getNetCost({ start, end, cost }: Span): number {
  return cost - (end - start) * WORD_VALUE;
}

function findBestSpan(spans: readonly Span[]): Span {
  return spans.reduce((best, span) => (getNetCost(span) < getNetCost(best) ? span : best));
}

/** Estimates the cost of `target` from the best span of each term, less the value of the words they cover. */
function estimateCost<Value>(target: Target<Value>, bestSpans: Map<Term<Value>, Span>): number {
  let cost = 0;
  let coveredMask = 0;
  for (const term of target.terms) {
    const span = bestSpans.get(term);
    let spanCost = span?.cost ?? Infinity;
    let spanMask = coveredMask;
    for (let position = span?.start ?? 0; span && position < span.end; position += 1) {
      if ((spanMask & (1 << position)) === 0) spanCost -= WORD_VALUE;
      spanMask |= 1 << position;
    }
    if (spanCost < term.omissionCost) coveredMask = spanMask;
    cost += Math.min(spanCost, term.omissionCost);
  }
  const wholeSpan = target.wholeTerm && bestSpans.get(target.wholeTerm);
  return target.rankCost + (wholeSpan ? Math.min(cost, getNetCost(wholeSpan)) : cost);
}

/** Selects the targets that are worth an exact match, out of the thousands that a common word can name. */
export function selectTargets<Value>(spansByTerm: Map<Term<Value>, Span[]>): Target<Value>[] {
  const bestSpans = new Map<Term<Value>, Span>();
  const rankedTerms: { term: Term<Value>; cost: number }[] = [];
  spansByTerm.forEach((spans, term) => {
    const span = findBestSpan(spans);
    bestSpans.set(term, span);
    rankedTerms.push({ term, cost: getNetCost(span) + (term.targets[0]?.rankCost ?? 0) });
  });
  rankedTerms.sort((first, second) => first.cost - second.cost);

  const visitedTargets = new Set<Target<Value>>();
  const estimates: { target: Target<Value>; cost: number }[] = [];
  for (const { term } of rankedTerms.slice(0, MAX_TERM_COUNT)) {
    if (estimates.length >= MAX_ESTIMATE_COUNT) break;
    for (const target of term.targets.slice(0, MAX_TARGET_COUNT_PER_TERM)) {
      if (visitedTargets.has(target)) continue;
      visitedTargets.add(target);
      estimates.push({ target, cost: estimateCost(target, bestSpans) });
    }
  }
  return estimates
    .sort((first, second) => first.cost - second.cost || first.target.order - second.target.order)
    .slice(0, SHORTLIST_LENGTH)
    .map((estimate) => estimate.target);
}
