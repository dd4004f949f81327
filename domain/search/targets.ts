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
