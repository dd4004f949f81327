import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

/** Stands for the production server in a bundle that is inspected and never run. */
const PLACEHOLDER_API_URL = 'https://api.example.com';

/** Exports the iOS and Android release bundles as Hermes bytecode, with source maps. */
export function exportBundles(outputDirectory: string): void {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...options, '--output-dir', outputDirectory], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL },
  });
}

/** Lists the source files of the exported bundles, as paths from the project root with a leading slash. */
export function listBundledSources(outputDirectory: string): string[] {
  return globSync(`${outputDirectory}/**/*.map`).flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
}

export function listPackageDirectories(sources: readonly string[]): string[] {
  const directories = sources.flatMap(
    (source) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
  );
  return [...new Set(directories)];
}
