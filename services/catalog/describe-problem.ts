const MAX_VALUE_LENGTH = 80;

function formatValue(value: unknown): string {
  if (value === undefined) return '(missing)';
  // JSON.stringify would show Infinity, which JSON.parse returns for 1e999, as null.
  const text = typeof value === 'number' ? String(value) : JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

/** Formats a problem for an editor, such as `places[3].priceLevel 5 must be from 1 to 4`. */
export function describeProblem(path: string, value: unknown, problem: string): string {
  return `${path} ${formatValue(value)} ${problem}`;
}
