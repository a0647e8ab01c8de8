import type { ReactElement } from 'react';

import type { ChoiceOption } from '@/components/fields/choiceOption';
import { SelectField } from '@/components/fields/SelectField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import type { PedalPolarity, RemoteSource } from '@/core/document/remote/remoteSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';

const CHANNEL_OPTIONS: ChoiceOption<number | undefined>[] = [
  { value: undefined, label: 'Any' },
  ...Array.from({ length: CHANNEL_COUNT }, (_, index) => ({
    value: index + 1,
    label: `${index + 1}`,
  })),
];

const POLARITY_OPTIONS: ChoiceOption<PedalPolarity | undefined>[] = [
  { value: undefined, label: 'Automatic', description: 'Decided by the first press after opening' },
  { value: 'high', label: 'Normal', description: 'A press sends a high value' },
  { value: 'low', label: 'Reversed', description: 'A press sends 0' },
  { value: 'latching', label: 'Latching', description: 'One press sends on, and the next off' },
];

interface SourceFieldsProps {
  controller: Controller;
  source: RemoteSource;
  onChange: (source: RemoteSource) => void;
}

export function SourceFields({
  controller,
  source,
  onChange,
}: SourceFieldsProps): ReactElement | null {
  if (source.type === 'key') return null;
  const deviceOptions = controller.destinations
    .filter(({ protocol }) => (protocol === 'osc') === (source.type === 'osc'))
    .map((destination) => ({ value: destination.id, label: getDestinationName(destination) }));
  return (
    <>
      <FieldRow>
        <SelectField
          label="From"
          options={deviceOptions}
          value={source.destinationId}
          style={formStyles.cell}
          onChange={(destinationId) => onChange({ ...source, destinationId })}
        />
        {source.type !== 'osc' && (
          <SelectField
            label="Channel"
            options={CHANNEL_OPTIONS}
            value={source.channel}
            style={formStyles.cell}
            onChange={(channel) => onChange({ ...source, channel })}
          />
        )}
      </FieldRow>
      {(source.type === 'cc' || source.type === 'osc') && (
        <SelectField
          label="Pedal type"
          hint="Change it if the pedal acts on release, or on every second press."
          options={POLARITY_OPTIONS}
          value={source.polarity}
          onChange={(polarity) => onChange({ ...source, polarity })}
        />
      )}
    </>
  );
}
