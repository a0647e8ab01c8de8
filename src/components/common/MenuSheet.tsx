import type { ReactElement } from 'react';

import type { Feature } from '../../core/plans/features';
import { useFeatureGate } from '../../hooks/useFeature';
import { palette } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

export interface SheetMenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  /** Without it in the plan the item shows a lock and opens Plans instead of running. */
  feature?: Feature;
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs shortly after the sheet has closed, so it may open another sheet. */
  onSelect: () => void;
}

interface MenuSheetProps extends Pick<
  ModalSheetProps,
  'isVisible' | 'title' | 'subtitle' | 'onClose'
> {
  /** `false` entries are skipped, which allows `condition && item`. */
  items: readonly (SheetMenuItem | false)[];
}

/** iOS cannot present a modal or a share sheet while this modal is still being dismissed. */
const DISMISSAL_DELAY_MS = 80;

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  const requireFeature = useFeatureGate();

  function selectItem(item: SheetMenuItem): void {
    sheetProps.onClose();
    if (requireFeature(item.feature)) setTimeout(item.onSelect, DISMISSAL_DELAY_MS);
  }

  return (
    <ModalSheet {...sheetProps} maxWidth={400} contentGap={0}>
      {items.map(
        (item, index) =>
          item && (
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
              onPress={() => selectItem(item)}
            />
          )
      )}
    </ModalSheet>
  );
}
