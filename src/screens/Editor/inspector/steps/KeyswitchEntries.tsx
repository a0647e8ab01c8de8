import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import { formStyles } from '@/components/liveForm/FieldRow';
import { ListItemActions } from '@/components/liveForm/ListItemActions';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { KEYSWITCH_ENTRY_TRIGGERS } from '@/core/document/events/eventTriggers';
import {
  type ControlModule,
  type KeyswitchEntry,
  keyswitchEntrySchema,
} from '@/core/moduleKinds/moduleSchema';
import { getEntryListChanges } from '@/core/editor/edits/keyswitchEntries';
import { moveItem, removeItem, replaceItem } from '@/core/editor/edits/listItems';
import { useAppStore } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { describeKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { TableButton } from '../../table/TableButton';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import { AddEntriesDialog } from './AddEntriesDialog';
import { ColorField } from '../module/ColorField';
import { IconField } from '../../moduleFields/IconField';
import { PickerSheet } from '@/components/fields/PickerSheet';
import { useUpdateModule } from '../../moduleFields/useModuleForm';

interface EntryFormProps {
  module: ControlModule;
  entry: KeyswitchEntry;
  actions: ReactElement;
  onChange: (entry: KeyswitchEntry) => void;
}

function EntryForm({ module, entry, actions, onChange }: EntryFormProps): ReactElement {
  const { controllerId, getState } = useWorkspace();
  const baseChannel = useWorkspaceState(({ layout }) => layout.baseChannel);
  const form = useFieldBindings({
    values: entry,
    listRefusals: (candidate) => listSchemaIssues(keyswitchEntrySchema, candidate),
    onChange: (changes) => onChange({ ...entry, ...changes }),
  });
  return (
    <>
      <View style={styles.nameRow}>
        <BufferedTextField
          label="Entry name"
          selectTextOnFocus
          style={formStyles.cell}
          {...form.bindField('label')}
        />
        {actions}
      </View>
      <ColorField {...form.bindField('color')} />
      <IconField value={entry.icon} onChange={(icon) => form.setValues({ icon })} />
      <EventListEditor
        controllerId={controllerId}
        baseChannel={baseChannel}
        events={entry.events}
        triggers={KEYSWITCH_ENTRY_TRIGGERS}
        range={module}
        initialEventId={getState().view.problemTarget?.eventId}
        onChange={(events) => onChange({ ...entry, events })}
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
  const { problemTarget } = useWorkspace().getState().view;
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

  function setEntries(next: KeyswitchEntry[], shownEntry?: KeyswitchEntry): void {
    setOpenEntryId(shownEntry?.id);
    updateModule(getEntryListChanges(module, next));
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
      <TableButton target={{ kind: 'entries', moduleId: module.id }} />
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
            onChange={(changed) =>
              updateModule({
                keyswitch: { ...bank, entries: replaceItem(entries, index, changed) },
              })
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
