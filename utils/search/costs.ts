/** The cost of a match by its type. A lower cost ranks first. */
export const COST = {
  exact: 0,
  prefix: 10,
  variant: 30,
  oneTypo: 30,
  variantPrefix: 40,
  oneTypoPrefix: 40,
  twoTypos: 50,
  twoTyposPrefix: 60,
  transliteration: 70,
} as const;

/** Added to a cost. No sum of them ranks an exact or prefix match after a variant or a typo. */
export const PENALTY = {
  /** The match ignores an article or a generic word of the query. */
  omittedWord: 1,
  /** The query matches words inside a name, not the name from its start. */
  innerWords: 12,
  /** The place matches through a dish, a tag, a district or a mall. */
  attribute: 4,
} as const;

export function isLiteralCost(cost: number): boolean {
  return cost < COST.variant;
}

export function keepLowestCost<Key>(costs: Map<Key, number>, key: Key, cost: number): void {
  const currentCost = costs.get(key);
  if (currentCost === undefined || cost < currentCost) costs.set(key, cost);
}
