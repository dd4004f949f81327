import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { PALETTES } from '@/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const CANVAS_SIZE = 1024;

/** The braille cell for the letter nun. */
const RAISED_DOTS = [1, 3, 4, 5];

interface IconOptions {
  dotColor: string;
  backgroundColor: string;
  cornerRadius: number;
  /** The distance between dot centres, in pixels. */
  dotPitch: number;
}

function drawIcon({ dotColor, backgroundColor, cornerRadius, dotPitch }: IconOptions): string {
  const circles = [1, 2, 3, 4, 5, 6].map((dot) => {
    const x = CANVAS_SIZE / 2 + (dot <= 3 ? -0.5 : 0.5) * dotPitch;
    const y = CANVAS_SIZE / 2 + (((dot - 1) % 3) - 1) * dotPitch;
    const [radius, opacity] = RAISED_DOTS.includes(dot) ? [0.35, 1] : [0.14, 0.3];
    return `  <circle cx="${x}" cy="${y}" r="${Math.round(radius * dotPitch)}" fill="${dotColor}" opacity="${opacity}"/>`;
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">`,
    `  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="${backgroundColor}"/>`,
    ...circles,
    '</svg>\n',
  ].join('\n');
}

async function generateIcons(): Promise<void> {
  const { light, dark } = PALETTES;
  const icon = { dotColor: light.onAccent, backgroundColor: light.accent, cornerRadius: 0, dotPitch: 238 };
  const splash = { ...icon, cornerRadius: 292 };
  const optionsByName: Record<string, IconOptions> = {
    icon,
    // Android masks an adaptive icon to the central two thirds.
    'adaptive-icon': { ...icon, backgroundColor: 'none', dotPitch: 164 },
    splash,
    'splash-dark': { ...splash, dotColor: dark.onAccent, backgroundColor: dark.accent },
  };
  await writeFile(path.join(OUTPUT_DIRECTORY, 'icon.svg'), drawIcon(icon));
  for (const [name, options] of Object.entries(optionsByName)) {
    await sharp(Buffer.from(drawIcon(options))).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void generateIcons();
