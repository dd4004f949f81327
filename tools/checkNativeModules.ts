// Checks the Swift syntax, Kotlin syntax and style, and autolinking of each Expo module under modules/.
// Nothing is type-checked, because that needs the platform SDKs. `ktlint` must be on PATH.
import { execFileSync, spawnSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { z } from 'zod';

const AUTOLINKING_PLATFORMS = ['apple', 'android'];
const autolinkingSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

/** The parser marks an unexpected token with an ERROR node, and a missing one with an empty leaf. */
function findSyntaxErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findSyntaxErrorNodes);
}

function listSwiftErrors(moduleDirectory: string): string[] {
  return globSync(`${moduleDirectory}/ios/**/*.swift`).flatMap((filePath) => {
    const root = parse('swift', readFileSync(filePath, 'utf8')).root();
    return findSyntaxErrorNodes(root).map((node) => {
      const { line, column } = node.range().start;
      return `${filePath}:${line + 1}:${column + 1}: Swift syntax error`;
    });
  });
}

function listKotlinErrors(moduleDirectory: string): string[] {
  const filePaths = globSync(`${moduleDirectory}/android/src/**/*.kt`);
  // With no file argument, ktlint would check the whole working directory.
  if (filePaths.length === 0) return [];
  const { error, status, stdout, stderr } = spawnSync('ktlint', ['--relative', ...filePaths], {
    encoding: 'utf8',
  });
  if (error) return [`ktlint could not be started from PATH: ${error.message}`];
  return status === 0 ? [] : [`ktlint exited with status ${status}:\n${stdout || stderr}`];
}

function listAutolinkingErrors(moduleDirectories: readonly string[], platform: string): string[] {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const { modules } = autolinkingSchema.parse(JSON.parse(execFileSync('npx', command, { encoding: 'utf8' })));
  const resolvedNames = new Set(modules.map(({ packageName }) => packageName));
  return moduleDirectories
    .filter((directory) => !resolvedNames.has(path.basename(directory)))
    .map((directory) => `${directory}: autolinking does not resolve the module for platform ${platform}`);
}

registerDynamicLanguage({ swift: swiftLanguage });

const moduleDirectories = globSync('modules/*/');
const errors = [
  ...moduleDirectories.flatMap(listSwiftErrors),
  ...moduleDirectories.flatMap(listKotlinErrors),
  ...AUTOLINKING_PLATFORMS.flatMap((platform) => listAutolinkingErrors(moduleDirectories, platform)),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`Native module checks passed: ${moduleDirectories.join(', ')}`);
}
