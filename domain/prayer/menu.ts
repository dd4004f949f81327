import type { LibraryEdit } from '@/domain/library/arrangement';
import type { BookContents, SectionGroup, SectionSummary } from '@/domain/library/types';

import type { PrayerMenu, PrayerMenuItem, PrayerSubmenu, Rite } from './types';

export const PRAYER_BOOK_IDS: Record<Rite, string> = {
  ashkenaz: 'siddur-ashkenaz',
  sefard: 'siddur-sefard',
  ari: 'weekday-siddur-chabad',
  mizrach: 'siddur-edot-hamizrach',
};

const SERVICES = [
  { id: 'morning', labelEn: 'Morning', labelHe: 'שחרית' },
  { id: 'afternoon', labelEn: 'Afternoon', labelHe: 'מנחה' },
  { id: 'evening', labelEn: 'Evening', labelHe: 'ערבית' },
] as const;

/** Node paths, without the book id. The prayers of `main` are listed directly in the service's menu. */
interface ServiceNodes {
  main: string;
  additions?: string[];
}

/** The nodes of each service are adjacent in the book, so the Reader's Next follows the menu. */
const SERVICE_NODES: Record<Rite, Record<(typeof SERVICES)[number]['id'], ServiceNodes>> = {
  ashkenaz: {
    morning: { main: 'weekday.shacharit' },
    afternoon: { main: 'weekday.minchah' },
    evening: { main: 'weekday.maariv' },
  },
  sefard: {
    morning: { main: 'weekday-shacharit', additions: ['upon-arising', 'additional-prayers'] },
    afternoon: { main: 'weekday-mincha' },
    evening: { main: 'weekday-maariv', additions: ['kiddush-levanah', 'bedtime-shema'] },
  },
  ari: {
    morning: { main: 'shacharit' },
    afternoon: { main: 'mincha' },
    evening: { main: 'maariv', additions: ['sefirat-haomer', 'bedtime-shema', 'kiddush-levanah'] },
  },
  mizrach: {
    morning: {
      main: 'weekday-shacharit',
      additions: ['preparatory-prayers', 'the-midnight-rite', 'additions-for-shacharit'],
    },
    afternoon: { main: 'weekday-mincha' },
    evening: {
      main: 'weekday-arvit',
      additions: ['counting-of-the-omer', 'blessing-of-the-moon', 'bedtime-shema'],
    },
  },
};

/** The server joins the titles of a group's node path with this. */
const GROUP_LABEL_SEPARATOR = ' · ';

type MenuHeading = Pick<PrayerMenuItem, 'id' | 'labelEn' | 'labelHe'>;

interface MenuEntry {
  section: SectionSummary;
  /** The section whose node decides the menu: `section` itself, unless the user has moved it. */
  anchor: SectionSummary;
  /** The menus that contain the section, outermost first. */
  headings: MenuHeading[];
}

/**
 * Returns the weekday services under the same names in every rite, then the rest of the book in its order.
 * `edits` are those with which `contents` was arranged.
 */
export function buildPrayerMenu(
  rite: Rite,
  contents: BookContents,
  edits: readonly LibraryEdit[] = [],
): PrayerMenu {
  let otherEntries = listEntries(contents, edits);
  const services: PrayerSubmenu[] = [];
  for (const service of SERVICES) {
    const { main, additions = [] } = SERVICE_NODES[rite][service.id];
    const isInService = ({ anchor }: MenuEntry): boolean =>
      [main, ...additions].some((nodePath) => isInNode(anchor, nodePath));
    const entries = otherEntries.filter(isInService).map((entry) => removeNodeHeadings(entry, main));
    otherEntries = otherEntries.filter((entry) => !isInService(entry));
    if (entries.length > 0) services.push({ ...service, kind: 'menu', items: nestEntries(entries) });
  }

  const items = nestEntries(otherEntries);
  const isWeekdayOnly = !items.some((item) => item.id.includes('shabbat'));
  if (services.length > 0) {
    items.unshift({ id: 'weekday', labelEn: 'Weekday', labelHe: 'ימות החול', kind: 'menu', items: services });
  }
  return { items, services, isWeekdayOnly };
}

/** Returns the submenus that the ids of `path` name, outermost first. */
export function listSubmenus(items: PrayerMenuItem[], [id, ...remainingPath]: string[]): PrayerSubmenu[] {
  const submenu = items.find((item) => item.id === id);
  return submenu?.kind === 'menu' ? [submenu, ...listSubmenus(submenu.items, remainingPath)] : [];
}

/** Returns `item` itself if it is a prayer, and otherwise the first prayer at any depth of it. */
export function findFirstPrayer(item: PrayerMenuItem | undefined): PrayerMenuItem | undefined {
  return item?.kind === 'menu' ? findFirstPrayer(item.items[0]) : item;
}

/** A moved section joins the menu of the unmoved one before it, or at the start of the book, after it. */
function listEntries({ groups, sections }: BookContents, edits: readonly LibraryEdit[]): MenuEntry[] {
  const groupsByLevel = new Map(groups.map((group) => [group.level1, group]));
  const movedIds = new Set(edits.filter(({ action }) => action === 'move').map(({ targetId }) => targetId));
  let lastUnmovedSection = sections.find(({ id }) => !movedIds.has(id));
  return sections.map((section) => {
    if (!movedIds.has(section.id)) lastUnmovedSection = section;
    const anchor = lastUnmovedSection ?? section;
    return { section, anchor, headings: listHeadings(anchor, groupsByLevel.get(anchor.level1)) };
  });
}

function listHeadings(section: SectionSummary, group: SectionGroup | undefined): MenuHeading[] {
  if (!group) return [];
  const labelsHe = group.labelHe.split(GROUP_LABEL_SEPARATOR);
  const [bookId, ...nodeSlugs] = section.id.split('.');
  return group.labelEn.split(GROUP_LABEL_SEPARATOR).map((labelEn, index) => ({
    id: [bookId, ...nodeSlugs.slice(0, index + 1)].join('.'),
    labelEn,
    labelHe: labelsHe[index] ?? group.labelHe,
  }));
}

function isInNode(section: SectionSummary, nodePath: string): boolean {
  return `${section.id}.`.startsWith(`${section.bookId}.${nodePath}.`);
}

function removeNodeHeadings(entry: MenuEntry, nodePath: string): MenuEntry {
  if (!isInNode(entry.anchor, nodePath)) return entry;
  return { ...entry, headings: entry.headings.slice(nodePath.split('.').length) };
}

function nestEntries(entries: readonly MenuEntry[]): PrayerMenuItem[] {
  const rootItems: PrayerMenuItem[] = [];
  for (const { section, headings } of entries) {
    let items = rootItems;
    for (const heading of headings) items = getOrAppendMenuItems(items, heading);
    const { id, labelEn, labelHe } = section;
    items.push({ id, labelEn, labelHe, kind: 'section', sectionId: id });
  }
  return rootItems;
}

/** Returns the items of the menu for `heading`, which is appended unless it is the last of `siblings`. */
function getOrAppendMenuItems(siblings: PrayerMenuItem[], heading: MenuHeading): PrayerMenuItem[] {
  const lastItem = siblings.at(-1);
  if (lastItem?.kind === 'menu' && lastItem.id === heading.id) return lastItem.items;
  const items: PrayerMenuItem[] = [];
  siblings.push({ ...heading, kind: 'menu', items });
  return items;
}
