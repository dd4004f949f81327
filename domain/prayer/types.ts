export const RITES = ['ashkenaz', 'sefard', 'ari', 'mizrach'] as const;

export type Rite = (typeof RITES)[number];

export type PrayerMenuItem = { id: string; labelEn: string; labelHe: string } & (
  { kind: 'menu'; items: PrayerMenuItem[] } | { kind: 'section'; sectionId: string }
);

export type PrayerSubmenu = Extract<PrayerMenuItem, { kind: 'menu' }>;

export interface PrayerMenu {
  items: PrayerMenuItem[];
  /** The submenus of Weekday. */
  services: PrayerSubmenu[];
  isWeekdayOnly: boolean;
}
