import licenseData from '@/assets/licenses.json';

export type LicenseKind = 'fonts' | 'libraries';

/** One licence text and the works that it covers. */
export interface LicenseNotice {
  license: string;
  names: string[];
  text: string;
}

const NOTICES: Record<LicenseKind, LicenseNotice[]> = licenseData;

export function listLicenseNotices(kind: LicenseKind, license: string): LicenseNotice[] {
  return NOTICES[kind].filter((notice) => notice.license === license);
}

/** Returns each licence of `kind` with the number of works under it, the most common first. */
export function countWorksByLicense(kind: LicenseKind): [license: string, workCount: number][] {
  const workCounts = new Map<string, number>();
  for (const { license, names } of NOTICES[kind]) {
    workCounts.set(license, (workCounts.get(license) ?? 0) + names.length);
  }
  return [...workCounts].sort((first, second) => second[1] - first[1]);
}
