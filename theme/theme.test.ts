import { createTheme, getInterfaceScale } from './theme';

it.each([
  { fontScale: 1.5, portraitWidth: 320, expected: 1.5 },
  { fontScale: 3.5, portraitWidth: 320, expected: 2 },
  { fontScale: 3.5, portraitWidth: 400, expected: 2.5 },
  { fontScale: 3.5, portraitWidth: 768, expected: 3.5 },
  { fontScale: 3.5, portraitWidth: 200, expected: 2 },
])(
  'scales body text by $expected at a system size of $fontScale in a window $portraitWidth wide',
  ({ fontScale, portraitWidth, expected }) => {
    const theme = createTheme('light', 'ltr', fontScale, portraitWidth);

    expect(getInterfaceScale(theme, 'body')).toBe(expected);
  },
);
