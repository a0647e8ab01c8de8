import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Feature } from '@/core/document/plans/features';
import { useFeatureGate } from '@/hooks/useFeature';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette } from '@/theme/tokens';
import { Icon, type IconGlyphName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { useAfterSheetCloses } from './useAfterSheetCloses';

export interface SheetMenuItem {
  label: string;
  description?: string;
  icon?: IconGlyphName;
  /** Without it in the plan the item shows a lock and runs only after a purchase. */
  feature?: Feature;
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs after the sheet has closed, so it may open a share sheet or a picker. */
  onSelect: () => void;
}

interface MenuSheetProps extends Pick<
  ModalSheetProps,
  'isVisible' | 'title' | 'subtitle' | 'onClose'
> {
  /** `false` entries are skipped, which allows `condition && item`. */
  items: readonly (SheetMenuItem | false)[];
}

const MAX_SHORT_COLUMN_LENGTH = 5;

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  const requireFeature = useFeatureGate();
  const runAfterSheetCloses = useAfterSheetCloses();
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';
  const shownItems = items.filter((item) => item !== false);
  const hasTwoColumns = isShort && shownItems.length > MAX_SHORT_COLUMN_LENGTH;

  function selectItem(item: SheetMenuItem): void {
    sheetProps.onClose();
    requireFeature(item.feature, () => runAfterSheetCloses(item.onSelect));
  }

  return (
    <ModalSheet {...sheetProps} maxWidth={hasTwoColumns ? 640 : 400}>
      <View style={hasTwoColumns && styles.columns}>
        {shownItems.map((item, index) => (
          <ListRow
            key={index}
            aria-selected={item.isChecked}
            title={item.label}
            titleColor={item.isDestructive ? palette.textError : undefined}
            subtitle={item.description}
            icon={item.icon}
            feature={item.feature}
            isDisabled={item.isDisabled}
            hasDivider
            trailing={item.isChecked ? <Icon name="check" color={palette.accent} /> : null}
            style={hasTwoColumns && styles.column}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  column: { width: '48%' },
});
