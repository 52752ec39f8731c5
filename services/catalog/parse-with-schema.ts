import { z } from 'zod';

import { describeProblem } from './describe-problem';

function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce((parent, key) => (parent as Record<PropertyKey, unknown>)?.[key], root);
}

function describeTypeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  return issue.code === 'invalid_type' ? `must be of type ${issue.expected}` : undefined;
}

/** Throws an error that names the path and the value of the first problem in `input`. */
export function parseWithSchema<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeTypeIssue });
  if (result.success) return result.data;

  const { path, message } = result.error.issues[0]!;
  const formattedPath = z.core.toDotPath(path) || '(root)';
  throw new Error(describeProblem(formattedPath, getValueAtPath(input, path), message));
}
