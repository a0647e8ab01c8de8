import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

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
  return (
    <View role="list" style={styles.list}>
      {items.map(({ text, detail }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon name="check" size={20} color={checkColor} />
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
  texts: { flex: 1, gap: 2 },
  detail: { lineHeight: 19 },
});
