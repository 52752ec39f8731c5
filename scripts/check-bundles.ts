import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|__tests__)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_CATALOG_URL: 'https://feed.example.com',
      },
    },
  );
}

/** Prints the bundle's size and returns one message for each failed check. */
function checkBundle(platform: Platform, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  // A source path starts with a slash and is relative to the project directory.
  const modulePaths = readJson<{ sources: string[] }>(`${bundlePath}.map`).sources.map((source) =>
    source.replace(/^\//, ''),
  );
  console.log(`${platform}: ${formatMegabytes(byteCount)}, ${modulePaths.length} modules`);

  const failures = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The ${platform} bundle contains the development module ${modulePath}.`);
  if (!modulePaths.includes('index.tsx')) {
    failures.push(`The ${platform} source map does not list index.tsx, so its paths are unusable.`);
  }
  if (byteCount >= MAX_BUNDLE_BYTES) {
    failures.push(`The ${platform} bundle must be under ${formatMegabytes(MAX_BUNDLE_BYTES)}.`);
  }
  return failures;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'zwara-bundles-'));
try {
  exportBundles(outputDirectory);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const failures = PLATFORMS.flatMap((platform) =>
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
  failures.forEach((failure) => console.error(failure));
  process.exitCode = failures.length === 0 ? 0 : 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
