import { format } from 'node:util';

const EXPECTED_WARNINGS = [
  // The bottom sheet looks for a native scroll view, and there is none under Jest.
  "Couldn't find the scrollable node handle id",
  // Most records that tests build have no Arabic text.
  'is empty; showing the English text',
  // Logged whenever a test takes the feed down.
  'Catalog refresh failed',
];

const printWarning = console.warn;
const errorMessages: string[] = [];

// A test that expects an error or a warning replaces these with `jest.spyOn(console, …)`.
console.error = (...args: unknown[]) => {
  errorMessages.push(format(...args));
};

console.warn = (...args: unknown[]) => {
  const message = format(...args);
  if (!EXPECTED_WARNINGS.some((warning) => message.includes(warning))) printWarning(...args);
};

afterEach(() => {
  const messages = errorMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
});
