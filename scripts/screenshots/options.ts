import { parseArgs } from 'node:util';

import { z } from 'zod';

const optionsSchema = z.object({
  only: z.string().optional(),
  feed: z.string().optional(),
  photos: z.string().optional(),
  output: z.string().default('screenshots'),
  language: z.array(z.enum(['en', 'ar'])).default(['en', 'ar']),
  scheme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
  width: z.array(z.coerce.number().int().min(320)).default([390, 320]),
});

export type Options = z.infer<typeof optionsSchema>;

export function parseOptions(): Options {
  const single = { type: 'string' } as const;
  const multiple = { type: 'string', multiple: true } as const;
  const { values } = parseArgs({
    options: {
      only: single,
      feed: single,
      photos: single,
      output: single,
      language: multiple,
      scheme: multiple,
      width: multiple,
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
