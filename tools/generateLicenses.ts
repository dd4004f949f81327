// Writes the licence notices of the fonts, the direct dependencies and every package in the phone bundles.
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseNotice } from '@/domain/licenses';
import packageManifest from '@/package.json';

import { exportBundles, listBundledSources, listPackageDirectories } from './release/bundles';

const EXPORT_DIRECTORY = 'output/licenses';
/** For a package that names its licence but ships no copy of it. */
const STANDARD_LICENSE_FILES: Record<string, string> = {
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
};
const FONT_LICENSE_FILES = {
  'Atkinson Hyperlegible Next': 'node_modules/@expo-google-fonts/atkinson-hyperlegible-next/LICENSE_FONT',
  Cardo: 'node_modules/@expo-google-fonts/cardo/LICENSE_FONT',
  'Ezra SIL': 'assets/fonts/EzraSIL-LICENSE.txt',
  'Noto Rashi Hebrew': 'assets/fonts/NotoRashiHebrew-LICENSE.txt',
  'Noto Sans Hebrew': 'node_modules/@expo-google-fonts/noto-sans-hebrew/LICENSE_FONT',
  'Noto Serif Hebrew': 'node_modules/@expo-google-fonts/noto-serif-hebrew/LICENSE_FONT',
};

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/);
  return paragraphs
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');
}

function listLibraryNotices(): LicenseNotice[] {
  const dependencyDirectories = Object.keys(packageManifest.dependencies).map(
    (name) => `node_modules/${name}`,
  );
  const noticesByText = new Map<string, LicenseNotice>();
  for (const directory of [
    ...new Set([...dependencyDirectories, ...listPackageDirectories(listBundledSources(EXPORT_DIRECTORY))]),
  ].sort()) {
    const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
    const { name, license: expression } = JSON.parse(manifestText) as { name: string; license: string };
    // A font package is `MIT AND OFL-1.1`, and its font has a notice of its own.
    const license = expression.replace(' AND OFL-1.1', '');
    const [licensePath] = globSync(`${directory}/[Ll][Ii][Cc][Ee][Nn][CcSs][Ee]{,.md,.txt}`);
    const textPath = licensePath ?? STANDARD_LICENSE_FILES[license];
    const text = textPath ? readLicenseText(textPath) : '';
    const notice = noticesByText.get(license + text) ?? { license, names: [], text };
    notice.names = [...new Set([...notice.names, name])];
    noticesByText.set(license + text, notice);
  }
  return [...noticesByText.values()];
}

exportBundles(EXPORT_DIRECTORY);
const fonts = Object.entries(FONT_LICENSE_FILES).map(([name, filePath]): LicenseNotice => ({
  license: 'OFL-1.1',
  names: [name],
  text: readLicenseText(filePath),
}));
/** Linked by our native module, so no bundle shows it. */
const nativeRuntime: LicenseNotice = {
  license: 'MIT',
  names: ['ONNX Runtime'],
  text: readLicenseText('modules/page-recognition/OnnxRuntime-LICENSE.txt'),
};
/** The schedules' tables are generated from these development dependencies. */
const scheduleSources = ['@hebcal/learning', '@hebcal/leyning'].map((name): LicenseNotice => ({
  license: 'BSD-2-Clause',
  names: [name],
  text: readLicenseText(`node_modules/${name}/LICENSE`),
}));
const libraries = [...listLibraryNotices(), nativeRuntime, ...scheduleSources];
writeFileSync('assets/licenses.json', `${JSON.stringify({ fonts, libraries }, null, 2)}\n`);
