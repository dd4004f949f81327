import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DecoratedTouchable } from '@/components/common/DecoratedTouchable';
import { DirectionView } from '@/components/common/DirectionView';
import { Icon } from '@/components/common/Icon';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook } from '@/context/ThemeContext';
import { listDoubtfulWords, splitAtDoubtfulWords } from '@/domain/scans/blocks';
import { BLOCK_KINDS, type BlockKind, type ScanBlock } from '@/domain/scans/scan';
import { SPACING } from '@/theme/layout';

import { useBlockTextStyle } from './useBlockTextStyle';

/** Android takes a paragraph's direction from its first strong character. */
const RIGHT_TO_LEFT_MARK = '\u200F';

interface BlockRowProps {
  block: ScanBlock;
  onPress: () => void;
  onChangeKind: (kind: BlockKind) => void;
}

/** A heading or paragraph under review. Its doubtful words are underlined, and its label ends with them. */
export function BlockRow({ block, onPress, onChangeKind }: BlockRowProps): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const textStyle = useBlockTextStyle(block.kind, block.text);
  const kindName = t(`scans.kinds.${block.kind}`);
  const words = listDoubtfulWords(block).join(', ');
  const labelParts = [
    block.kind !== 'paragraph' && kindName,
    block.text,
    words && t('scans.review.check', { words }),
  ];
  return (
    <DecoratedTouchable
      label={labelParts.filter(Boolean).join(', ')}
      customActions={BLOCK_KINDS.filter((kind) => kind !== block.kind).map((kind) => ({
        label: t('scans.review.makeKind', { kind: t(`scans.kinds.${kind}`) }),
        onPress: () => onChangeKind(kind),
      }))}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.header}>
        <AppText variant="label" color="accent">
          {kindName}
        </AppText>
        <Icon name="create-outline" color="mutedText" size={22} />
      </View>
      <DirectionView direction="rtl">
        <Text allowFontScaling={false} style={[textStyle, styles.text]}>
          {RIGHT_TO_LEFT_MARK}
          {splitAtDoubtfulWords(block.text, block.doubtfulWords).map(({ text, isDoubtful }, index) => (
            <Text key={index} style={isDoubtful && styles.doubtfulWord}>
              {text}
            </Text>
          ))}
        </Text>
      </DirectionView>
    </DecoratedTouchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { textAlign: 'start' },
  doubtfulWord: {
    color: colors.accent,
    backgroundColor: colors.tint,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accent,
  },
}));
