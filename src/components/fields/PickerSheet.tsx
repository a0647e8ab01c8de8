import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ChoiceOption } from './choiceOption';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { SearchField } from './SearchField';
import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import { palette } from '@/theme/tokens';

interface PickerSheetProps<TValue> {
  title: string;
  subtitle?: string;
  options: readonly ChoiceOption<TValue>[];
  value: TValue;
  /** Shown when there are no options. */
  emptyText?: string;
  onChange: (value: TValue) => void;
  onClose: () => void;
}

/** Like ChoiceSheet, for hundreds of options: the list is virtualized and can be searched. */
export function PickerSheet<TValue>({
  title,
  subtitle,
  options,
  value,
  emptyText,
  onChange,
  onClose,
}: PickerSheetProps<TValue>): ReactElement {
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = options.filter(({ label }) => matchesQuery(label));
  return (
    <ModalSheet
      isVisible
      title={title}
      subtitle={subtitle}
      placement="side"
      maxWidth={400}
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField label="Search" value={query} onChange={setQuery} />
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <AppText color={palette.textSecondary}>
            {options.length === 0 ? emptyText : 'Nothing has that name.'}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            hasDivider={index > 0}
            trailing={item.value === value && <Icon name="check" color={palette.accent} />}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </ModalSheet>
  );
}
