export const CELL_COUNTS = [14, 18, 20, 32, 40, 64, 80] as const;
export const KEYBOARD_TYPES = ['perkins', 'qwerty', 'none'] as const;

export type KeyboardType = (typeof KEYBOARD_TYPES)[number];

/** No platform reports these, so the user sets them. */
export interface DisplayProfile {
  cellCount: number;
  keyboardType: KeyboardType;
  hasRoutingKeys: boolean;
}

export interface DisplayModel extends DisplayProfile {
  name: string;
}

function defineModel(
  namePattern: RegExp,
  name: string,
  cellCount: number,
  overrides: Partial<DisplayProfile> = {},
): [RegExp, DisplayModel] {
  return [namePattern, { name, cellCount, keyboardType: 'perkins', hasRoutingKeys: true, ...overrides }];
}

/** By the name that the device advertises. A more specific pattern precedes a more general one. */
const MODELS = [
  defineModel(/^focus ?14/i, 'Focus 14', 14),
  defineModel(/^focus ?80/i, 'Focus 80', 80),
  defineModel(/^focus( ?40|$)/i, 'Focus 40', 40),
  defineModel(/^brailliant (BI ?)?14/i, 'Brailliant BI 14', 14),
  defineModel(/^brailliant (BI ?)?20/i, 'Brailliant BI 20X', 20),
  defineModel(/^brailliant (BI ?)?32/i, 'Brailliant BI 32', 32),
  defineModel(/^brailliant (B ?)?80/i, 'Brailliant B 80', 80, { keyboardType: 'none' }),
  defineModel(/^brailliant/i, 'Brailliant BI 40', 40),
  defineModel(/^smart ?beetle/i, 'Smart Beetle', 14),
  defineModel(/^APH Chameleon/i, 'Chameleon 20', 20),
  defineModel(/^APH Mantis/i, 'Mantis Q40', 40, { keyboardType: 'qwerty' }),
  defineModel(/^NLS eReader/i, 'NLS eReader', 20),
  defineModel(/^Orbit Reader Q20/i, 'Orbit Reader Q20', 20, { keyboardType: 'qwerty' }),
  defineModel(/^Orbit Reader Q40/i, 'Orbit Reader Q40', 40, { keyboardType: 'qwerty' }),
  defineModel(/^Orbit Reader 40/i, 'Orbit Reader 40', 40),
  defineModel(/^Orbit Reader/i, 'Orbit Reader 20', 20, { hasRoutingKeys: false }),
  defineModel(/^VarioUltra ?20/i, 'VarioUltra 20', 20),
  defineModel(/^VarioUltra/i, 'VarioUltra 40', 40),
  defineModel(/^Braille ?Sense/i, 'BrailleSense', 32),
  defineModel(/^BrailleNote Touch/i, 'BrailleNote Touch', 32),
  defineModel(/^Braille ?EDGE/i, 'Braille Edge', 40),
  defineModel(/^Activator Pro AP8/i, 'Activator Pro 80', 80, { keyboardType: 'qwerty' }),
  defineModel(/^Activator Pro/i, 'Activator Pro 64', 64, { keyboardType: 'qwerty' }),
  defineModel(/^Activator/i, 'Activator', 40, { keyboardType: 'qwerty' }),
];

export function findDisplayModel(deviceNames: readonly string[]): DisplayModel | undefined {
  return MODELS.find(([namePattern]) => deviceNames.some((name) => namePattern.test(name.trim())))?.[1];
}
