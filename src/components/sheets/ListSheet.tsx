import { Fragment, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { ModalSheet, type ModalSheetProps } from './ModalSheet';

/** A longer list is virtualized and fills the sheet's height. */
const MAX_STATIC_ROW_COUNT = 12;

interface ListSheetProps<TItem> extends Omit<ModalSheetProps, 'children' | 'isScrollable'> {
  items: readonly TItem[];
  renderRow: (item: TItem, index: number) => ReactElement;
  /** Stays above the rows. */
  header?: ReactNode;
}

/** A sheet of rows that opens as fast with hundreds as with a few. */
export function ListSheet<TItem>({
  items,
  renderRow,
  header,
  ...sheetProps
}: ListSheetProps<TItem>): ReactElement {
  const isShort = items.length <= MAX_STATIC_ROW_COUNT;
  return (
    <ModalSheet {...sheetProps} contentGap={0} isScrollable={isShort}>
      {header}
      {isShort ? (
        items.map((item, index) => <Fragment key={index}>{renderRow(item, index)}</Fragment>)
      ) : (
        <FlatList
          data={items}
          initialNumToRender={MAX_STATIC_ROW_COUNT}
          renderItem={({ item, index }) => renderRow(item, index)}
        />
      )}
    </ModalSheet>
  );
}
