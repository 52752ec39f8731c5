const MAX_VALUE_LENGTH = 80;

/** Formats a problem for an editor, such as `places[3].priceLevel 5 must be from 1 to 4`. */
export function describeProblem(path: string, value: unknown, problem: string): string {
  const json = JSON.stringify(value) ?? '(missing)';
  const excerpt = json.length > MAX_VALUE_LENGTH ? `${json.slice(0, MAX_VALUE_LENGTH)}…` : json;
  return `${path} ${excerpt} ${problem}`;
}
