import { z } from 'zod';

export interface Switches {
  /** Milliseconds to wait before each feed response. */
  delay: number;
  /** Whether feed requests get status 500. */
  fail: boolean;
  /** The number added to `version` in both feed files. */
  bump: number;
}

export const DEFAULT_SWITCHES: Switches = { delay: 0, fail: false, bump: 0 };

const integerSchema = z
  .string()
  .regex(/^\d{1,9}$/, 'must be an integer from 0 to 999999999')
  .transform(Number);

const switchesSchema = z
  .strictObject({
    delay: integerSchema,
    fail: z.stringbool({ error: 'must be true or false' }),
    bump: integerSchema,
  })
  .partial();

/** Parses switch values from a form body or from command-line flags. */
export function parseSwitches(values: Record<string, string>): Partial<Switches> {
  const result = switchesSchema.safeParse(values);
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => {
    if (issue.code === 'unrecognized_keys') {
      return `Unknown switch "${issue.keys.join('", "')}"; expected delay, fail or bump`;
    }
    const name = String(issue.path[0]);
    return `Switch ${name} ${issue.message}, received "${values[name]}"`;
  });
  throw new Error(messages.join('\n'));
}
