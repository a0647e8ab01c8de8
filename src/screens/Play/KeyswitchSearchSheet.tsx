import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/notices/EmptyState';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { SearchField } from '@/components/fields/SearchField';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { type KeyswitchMatch, searchKeyswitches } from '@/core/controllers/modular/keyswitchSearch';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { useAppStore } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';

interface KeyswitchSearchSheetProps {
  model: ModularModel;
  banks: readonly ControlModule[];
  onClose: () => void;
}

export function KeyswitchSearchSheet({
  model,
  banks,
  onClose,
}: KeyswitchSearchSheetProps): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const [query, setQuery] = useState('');

  function renderMatch(
    { bank, entry, entryIndex, detail }: KeyswitchMatch,
    index: number
  ): ReactElement {
    const state = model.findModuleState(bank.id);
    return (
      <ListRow
        title={entry.label}
        subtitle={banks.length > 1 ? `${bank.label} · ${detail}` : detail}
        hasDivider={index > 0}
        trailing={
          state?.selectedIndex === entryIndex && <Icon name="check" color={palette.accent} />
        }
        onPress={() => {
          if (state) model.pressKeyswitch(state, entryIndex)?.release();
          onClose();
        }}
      />
    );
  }

  return (
    <ModalSheet
      isVisible
      title="Find a keyswitch"
      placement="side"
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField label="Search by name or note" value={query} onChange={setQuery} autoFocus />
      <FlatList
        data={searchKeyswitches(banks, query, middleC)}
        keyExtractor={({ bank, entry }) => `${bank.id}/${entry.id}`}
        renderItem={({ item, index }) => renderMatch(item, index)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No keyswitch matches"
            message="Try a shorter word, a note name or a note number."
          />
        }
      />
    </ModalSheet>
  );
}
