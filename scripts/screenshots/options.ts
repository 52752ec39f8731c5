import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
