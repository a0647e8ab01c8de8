import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, spacing, textStyles } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';

export interface CheckListItem {
  text: string;
  detail?: string;
}

interface CheckListProps {
  items: readonly CheckListItem[];
  checkColor?: string;
}

export function CheckList({
  items,
  checkColor = palette.textSecondary,
}: CheckListProps): ReactElement {
  const lineHeight = textStyles.body.lineHeight * useFontScale();
  return (
    <View role="list" style={styles.list}>
      {items.map(({ text, detail }) => (
        <View key={text} role="listitem" style={styles.item}>
          <View style={[styles.check, { height: lineHeight }]}>
            <Icon name="check" size={20} color={checkColor} />
          </View>
          <View style={styles.texts}>
            <AppText>{text}</AppText>
            {detail ? (
              <AppText variant="label" color={palette.textTertiary} style={styles.detail}>
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 11 },
  item: { flexDirection: 'row', gap: spacing.sm },
  check: { justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  detail: { lineHeight: 19 },
});
