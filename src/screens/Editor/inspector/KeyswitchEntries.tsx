import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { TextField } from '@/components/fields/TextField';
import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import { formStyles } from '@/components/liveForm/FieldRow';
import { ListItemActions } from '@/components/liveForm/ListItemActions';
import { useLiveForm } from '@/components/liveForm/useLiveForm';
import { KEYSWITCH_ENTRY_TRIGGERS } from '@/core/document/eventTriggers';
import {
  type ControlModule,
  type KeyswitchEntry,
  keyswitchEntrySchema,
} from '@/core/document/moduleSchema';
import { moveItem, removeItem, replaceItem } from '@/core/editor/edits/listItems';
import { describeKeyswitchEntry } from '@/core/controllers/modular/moduleVisual';
import { useAppStore } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { useEditorSession, useSessionState } from '../editorSession';
import { AddEntriesDialog } from './AddEntriesDialog';
import { ColorField } from './ColorField';
import { PickerSheet } from './PickerSheet';
import { useUpdateModule } from './useModuleForm';

interface EntryFormProps {
  module: ControlModule;
  entry: KeyswitchEntry;
  actions: ReactElement;
  onChange: (entry: KeyswitchEntry, fieldKey?: string) => void;
}

function EntryForm({ module, entry, actions, onChange }: EntryFormProps): ReactElement {
  const { controllerId, getState } = useEditorSession();
  const baseChannel = useSessionState(({ layout }) => layout.baseChannel);
  const form = useLiveForm({
    value: entry,
    schema: keyswitchEntrySchema,
    fieldSchemas: keyswitchEntrySchema.shape,
    onChange: (changes) =>
      onChange({ ...entry, ...changes }, `${entry.id}.${Object.keys(changes).join()}`),
  });
  return (
    <>
      <View style={styles.nameRow}>
        <TextField
          label="Entry name"
          selectTextOnFocus
          style={formStyles.cell}
          {...form.bindField('label')}
        />
        {actions}
      </View>
      <ColorField {...form.bindField('color')} />
      <EventListEditor
        controllerId={controllerId}
        baseChannel={baseChannel}
        events={entry.events}
        triggers={KEYSWITCH_ENTRY_TRIGGERS}
        range={module}
        initialEventId={getState().view.problemTarget?.eventId}
        onChange={(events, fieldKey) => onChange({ ...entry, events }, fieldKey)}
      />
    </>
  );
}

interface KeyswitchEntriesProps {
  module: ControlModule;
  bank: NonNullable<ControlModule['keyswitch']>;
}

/** A bank has up to 512 entries, so one is open at a time. */
export function KeyswitchEntries({ module, bank }: KeyswitchEntriesProps): ReactElement {
  const { problemTarget } = useEditorSession().getState().view;
  const updateModule = useUpdateModule(module.id);
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const [openEntryId, setOpenEntryId] = useState(problemTarget?.entryId);
  const [openSheet, setOpenSheet] = useState<'add' | 'list'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { entries } = bank;
  const index = Math.max(
    0,
    entries.findIndex(({ id }) => id === openEntryId)
  );
  const entry = entries[index];

  function setEntries(
    next: KeyswitchEntry[],
    shownEntry?: KeyswitchEntry,
    fieldKey?: string
  ): void {
    setOpenEntryId(shownEntry?.id);
    updateModule({ keyswitch: { ...bank, entries: next } }, fieldKey);
  }

  return (
    <>
      <SectionHeader
        title={`Entries · ${entries.length}`}
        accessory={
          <ActionButton
            label="Add entries"
            icon="plus"
            variant="text"
            style={styles.addButton}
            onPress={() => setOpenSheet('add')}
          />
        }
      />
      {entry ? (
        <>
          <View style={formStyles.row}>
            <IconButton
              icon="chevron-left"
              label="Previous entry"
              isDisabled={index === 0}
              onPress={() => setOpenEntryId(entries[index - 1]?.id)}
            />
            <ActionButton
              label={`Entry ${index + 1} of ${entries.length}`}
              trailingIcon="chevron-down"
              style={formStyles.cell}
              onPress={() => setOpenSheet('list')}
            />
            <IconButton
              icon="chevron-right"
              label="Next entry"
              isDisabled={index === entries.length - 1}
              onPress={() => setOpenEntryId(entries[index + 1]?.id)}
            />
          </View>
          <EntryForm
            key={entry.id}
            module={module}
            entry={entry}
            onChange={(changed, fieldKey) =>
              setEntries(replaceItem(entries, index, changed), changed, fieldKey)
            }
            actions={
              <ListItemActions
                itemName={`entry ${index + 1}`}
                index={index}
                itemCount={entries.length}
                onMove={(targetIndex) => setEntries(moveItem(entries, index, targetIndex), entry)}
                onDelete={() =>
                  setEntries(removeItem(entries, index), entries[index + 1] ?? entries[index - 1])
                }
              />
            }
          />
        </>
      ) : (
        <AppText variant="label" color={palette.textTertiary}>
          This bank is empty. Add the articulations of your instrument.
        </AppText>
      )}
      {openSheet === 'add' && (
        <AddEntriesDialog
          entries={entries}
          onAdd={(added) => setEntries([...entries, ...added], added[0])}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'list' && (
        <PickerSheet
          title="Entries"
          options={entries.map((item) => ({
            value: item.id,
            label: item.label,
            description: describeKeyswitchEntry(item, middleC),
          }))}
          value={entry?.id}
          onChange={setOpenEntryId}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginVertical: -6, marginRight: -8 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -8 },
});
