import { use } from 'react';

import { BrailleOutputContext } from '@/context/BrailleOutputContext';
import { formatBrailleLabel } from '@/domain/braille/label';

/** Returns a function that converts the Hebrew of a label to the form that the user's braille display needs. */
export function useAccessibleLabel(): (text: string) => string {
  const options = use(BrailleOutputContext);
  return (text) => formatBrailleLabel(text, options);
}
