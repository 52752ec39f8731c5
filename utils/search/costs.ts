/** The cost of a match by its type. A lower cost ranks first. */
export const COST = {
  exact: 0,
  prefix: 10,
  /** A variant spelling that is also within one typo. */
  closeVariant: 40,
  oneTypo: 42,
  variant: 50,
  oneTypoPrefix: 52,
  twoTypos: 60,
  variantPrefix: 65,
  twoTyposPrefix: 70,
  transliteration: 80,
} as const;

/** Added to a cost, to order the matches of one type. */
export const PENALTY = {
  /** The match ignores an article or a generic word of the query. */
  omittedWord: 1,
  /** The query matches words inside a name, not the name from its start. */
  innerWords: 12,
  /** The place matches through a dish, a tag, a district or a mall, not by its name. */
  attribute: 13,
} as const;

export function isLiteralCost(cost: number): boolean {
  return cost < COST.closeVariant;
}

export function keepLowestCost<Key>(costs: Map<Key, number>, key: Key, cost: number): void {
  const currentCost = costs.get(key);
  if (currentCost === undefined || cost < currentCost) costs.set(key, cost);
}
