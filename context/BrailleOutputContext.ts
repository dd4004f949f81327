import { createContext } from 'react';

import type { Settings } from '@/domain/settings/settings';

interface BrailleOutput {
  mode: Settings['hebrewOutput'];
  chartName: Settings['brailleChart'];
}

export const BrailleOutputContext = createContext<BrailleOutput>({ mode: 'text', chartName: 'default' });
