export const ACCENTS = ['litvish', 'chassidish'] as const;

export type Accent = (typeof ACCENTS)[number];
