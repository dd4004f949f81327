import type { Language } from '@/domain/language';
import type { ThemeName } from '@/domain/settings/settings';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 1366 },
};

type ViewportName = keyof typeof VIEWPORTS;

export interface Variant {
  language: Language;
  theme: ThemeName;
  isLargest: boolean;
  /** The scene is reached in the first viewport, and the window is then resized to each of the others. */
  viewportNames: [ViewportName, ...ViewportName[]];
}

export const VARIANTS: Record<string, Variant> = {
  'en-light': { language: 'en', theme: 'light', isLargest: false, viewportNames: ['phone', 'landscape'] },
  'he-dark': { language: 'he', theme: 'dark', isLargest: false, viewportNames: ['phone', 'tablet'] },
  'he-black-on-white': { language: 'he', theme: 'blackOnWhite', isLargest: false, viewportNames: ['small'] },
  'en-high-contrast-largest': {
    language: 'en',
    theme: 'highContrast',
    isLargest: true,
    viewportNames: ['small', 'landscape'],
  },
  'he-true-black-largest': { language: 'he', theme: 'trueBlack', isLargest: true, viewportNames: ['small'] },
};
