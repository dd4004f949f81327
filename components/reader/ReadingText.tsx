import type { ReactElement } from 'react';
import { Text, useWindowDimensions, type TextStyle } from 'react-native';

import { DirectionView } from '@/components/common/DirectionView';
import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { getDirection } from '@/domain/language';
import { DIRECTION_MARKS } from '@/domain/text/bidi';
import { getFittingFontSize } from '@/domain/text/fontSize';
import type { RichText } from '@/domain/text/richText';
import { getScript, splitIntoRuns, type Script, type TextRun } from '@/domain/text/runs';
import {
  HEBREW_TYPEFACES,
  LATIN_TYPEFACE,
  READING_TYPE,
  SMALL_PRINT_SCALE,
  type Typeface,
  type TypeSize,
} from '@/theme/typography';

/** Lines do not break after a hyphen that follows a Hebrew letter unless a zero-width space allows it. */
const HEBREW_HYPHEN_PATTERN = /[־-]/g;

/** The largest font size, as a fraction of the window's height, at which a whole line shows between the bars. */
const MAX_FONT_HEIGHT_RATIO = 0.25;

interface ReadingTextProps {
  richText: RichText;
  /** An `excerpt` is a search hit, whose bold words are the matches. */
  variant: 'text' | 'commentary' | 'excerpt';
  lineWidth: number;
}

/** A block of a book's text, with the user's typeface and size applied to each script separately. */
export function ReadingText({ richText, variant, lineWidth }: ReadingTextProps): ReactElement {
  const { colors, fontScale, needsOutlines } = useTheme();
  const { settings } = useSettings();
  const maxFontSize = useWindowDimensions().height * MAX_FONT_HEIGHT_RATIO;
  const direction = getDirection(richText.language);
  const mainScript = getScript(richText.language);
  const runs = splitIntoRuns(richText).map(addLineBreakOpportunities);

  function fitType(script: Script, type: TypeSize, factor: number): TypeSize {
    const text = runs.map((run) => (run.script === script ? run.text : ' ')).join('');
    const fontSize = getFittingFontSize({
      text,
      script,
      baseSize: type.fontSize,
      scale: Math.min(fontScale * factor, maxFontSize / type.fontSize),
      lineWidth,
    });
    return { fontSize, lineHeight: (fontSize * type.lineHeight) / type.fontSize };
  }
  const isHebrewBaseText = variant === 'text' && mainScript === 'hebrew';
  const hebrewType = isHebrewBaseText ? READING_TYPE.hebrewText : READING_TYPE.hebrewCommentary;
  const types = {
    hebrew: fitType('hebrew', hebrewType, settings.heScale),
    latin: fitType('latin', READING_TYPE.latin, settings.laScale),
  };
  const typefaces = { hebrew: HEBREW_TYPEFACES[settings.font], latin: LATIN_TYPEFACE };

  // In the two-colour themes the accent is the text colour, so a match is inverted.
  const matchStyle = needsOutlines
    ? { color: colors.onAccent, backgroundColor: colors.accent }
    : { color: colors.accent, backgroundColor: colors.tint };
  const blockStyle: TextStyle = {
    color: colors.text,
    fontFamily: typefaces[mainScript].regular,
    fontSize: types[mainScript].fontSize,
    lineHeight: Math.max(types[mainScript].lineHeight, ...runs.map((run) => types[run.script].lineHeight)),
    textAlign: 'start',
    writingDirection: direction,
  };
  return (
    <DirectionView direction={direction}>
      <Text allowFontScaling={false} style={blockStyle}>
        {DIRECTION_MARKS[direction]}
        {runs.map((run, index) => (
          <Text
            key={index}
            style={[
              getRunFont(run, typefaces[run.script], types[run.script].fontSize),
              run.styles.includes('ketiv') && { color: colors.mutedText },
              variant === 'excerpt' && run.styles.includes('bold') && matchStyle,
            ]}
          >
            {run.text}
          </Text>
        ))}
      </Text>
    </DirectionView>
  );
}

function addLineBreakOpportunities(run: TextRun): TextRun {
  return run.script === 'hebrew'
    ? { ...run, text: run.text.replace(HEBREW_HYPHEN_PATTERN, '$&\u200B') }
    : run;
}

function getRunFont({ styles }: TextRun, typeface: Typeface, fontSize: number): TextStyle {
  const isItalic = styles.includes('italic');
  const size = styles.includes('small') ? fontSize * SMALL_PRINT_SCALE : fontSize;
  if (styles.includes('bold')) {
    return {
      fontFamily: (isItalic && typeface.boldItalic) || typeface.bold,
      fontSize: size * (typeface.boldScale ?? 1),
    };
  }
  return { fontFamily: (isItalic && typeface.italic) || typeface.regular, fontSize: size };
}
