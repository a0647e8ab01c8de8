import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { NumberField } from '@/components/fields/NumberField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import {
  findFreeSlot,
  formatPresetSlot,
  sortPresets,
} from '@/core/controllers/modular/presetEdits';
import { findClockSource } from '@/core/document/destinations/clockDestinations';
import { getDestinationName, getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetListSong } from '@/core/document/setListSchema';
import { findSongEventProblem, SONG_TRIGGERS } from '@/core/document/validation/setListValidation';

/** The `presetId` of a song in the form whose preset is yet to be stored. */
export const NEW_PRESET_ID = 'new-preset';
/** The form cannot hold `undefined`, which react-hook-form replaces with the default value. */
const NONE = '';

function listPresetOptions({ presets }: ControllerDocument): ChoiceOption<string>[] {
  const freeSlot = findFreeSlot(presets);
  const newOption = {
    value: NEW_PRESET_ID,
    label: 'The current values',
    description: `Saved in slot ${freeSlot}; programs go with the song`,
  };
  return [
    { value: NONE, label: 'No preset' },
    ...(freeSlot === undefined ? [] : [newOption]),
    ...sortPresets(presets).map(({ id, slot, name }) => ({
      value: id,
      label: `${formatPresetSlot(slot)} ${name}`,
    })),
  ];
}

interface ReferenceFieldProps {
  control: Control<SetListSong>;
  name: 'presetId' | 'pageId';
  label: string;
  options: readonly ChoiceOption<string>[];
  /** Shown while the song names something that is not among `options`. */
  missingMessage: string;
}

function ReferenceField({
  control,
  name,
  missingMessage,
  ...props
}: ReferenceFieldProps): ReactElement {
  const { field } = useController({ control, name });
  const value = field.value ?? NONE;
  const isMissing = !props.options.some((option) => option.value === value);
  return (
    <SelectField
      {...props}
      value={value}
      error={isMissing ? missingMessage : undefined}
      onChange={field.onChange}
    />
  );
}

interface SongFieldsProps {
  document: ControllerDocument;
  control: Control<SetListSong>;
}

export function SongFields({ document, control }: SongFieldsProps): ReactElement {
  const { controller, pages } = document;
  const name = useController({ control, name: 'name' });
  const key = useController({ control, name: 'key' });
  const tempo = useController({ control, name: 'tempoBpm' });
  const cue = useController({ control, name: 'cue' });
  const events = useController({ control, name: 'events' });
  const clockSource = findClockSource(controller);
  return (
    <>
      <TextField label="Name" {...name.field} error={name.fieldState.error?.message} />
      <FieldRow>
        <TextField
          label="Key"
          placeholder="D minor"
          autoCorrect={false}
          style={formStyles.cell}
          {...key.field}
          error={key.fieldState.error?.message}
        />
        <NumberField
          label="Tempo (BPM)"
          placeholder="Unchanged"
          hint={
            clockSource &&
            `Not used while following the clock of ${getDestinationName(clockSource)}.`
          }
          allowsDecimal
          style={formStyles.cell}
          {...tempo.field}
          error={tempo.fieldState.error?.message}
        />
      </FieldRow>
      <TextField
        label="Cue"
        placeholder="What to remember on stage"
        multiline
        minInputHeight={64}
        {...cue.field}
        error={cue.fieldState.error?.message}
      />
      <ReferenceField
        control={control}
        name="presetId"
        label="Preset"
        options={listPresetOptions(document)}
        missingMessage="Its preset was cleared. Choose another."
      />
      <ReferenceField
        control={control}
        name="pageId"
        label="Page"
        options={[
          { value: NONE, label: 'Stay on the page' },
          ...pages.map((page) => ({ value: page.id, label: page.name })),
        ]}
        missingMessage="Its page was deleted. Choose another."
      />
      <EventListEditor
        controllerId={controller.id}
        baseChannel={getMidiDestination(controller).baseChannel}
        events={events.field.value}
        triggers={SONG_TRIGGERS}
        getWarning={findSongEventProblem}
        onChange={(changed) => events.field.onChange(changed)}
      />
    </>
  );
}
