import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { fontScaleLimits, spacing } from '@/theme/tokens';

/** A row below a rule. With large text in a narrow window, `trailing` goes below the texts. */
export function ActionRow({
  trailing,
  ...rowProps
}: Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'leading' | 'trailing'
>): ReactElement {
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  const isStacked = useFontScale() > fontScaleLimits.chrome && isNarrow;
  return (
    <>
      <ListRow {...rowProps} trailing={isStacked ? null : trailing} hasDivider />
      {isStacked && trailing ? <View style={styles.actions}>{trailing}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'flex-end', marginBottom: spacing.md } });
