import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { NoteField } from '@/components/eventEditor/NoteField';
import { SelectField } from '@/components/fields/SelectField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { BufferedNumberField, type BufferedFieldProps } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import { type ThruZone, thruZoneSchema } from '@/core/document/remote/thruSchema';

interface ThruZoneFieldsProps {
  /** Absent for the only zone, which is removed by turning thru off. */
  title: string | undefined;
  zone: ThruZone;
  targets: readonly MidiDestination[];
  targetProblem: string | undefined;
  onChange: (zone: ThruZone) => void;
  onRemove: () => void;
}

type NumberBinding = Pick<
  BufferedFieldProps<number | undefined>,
  'value' | 'validate' | 'onChange'
>;

export function ThruZoneFields({
  title,
  zone,
  targets,
  targetProblem,
  onChange,
  onRemove,
}: ThruZoneFieldsProps): ReactElement {
  const baseChannel = targets.find(({ id }) => id === zone.targetId)?.baseChannel;

  function bindNumber(field: Exclude<keyof ThruZone, 'targetId'>): NumberBinding {
    return {
      value: zone[field],
      validate: (value) =>
        thruZoneSchema.safeParse({ ...zone, [field]: value }).error?.issues[0]?.message,
      onChange: (value) => onChange({ ...zone, [field]: value }),
    };
  }

  return (
    <View style={formStyles.column}>
      {title && (
        <SectionHeader
          title={title}
          accessory={
            <IconButton
              icon="close"
              label={`Remove ${title}`}
              variant="plain"
              isDestructive
              onPress={onRemove}
            />
          }
        />
      )}
      <SelectField
        label="Thru to"
        options={targets.map((target) => ({ value: target.id, label: getDestinationName(target) }))}
        value={zone.targetId}
        error={targetProblem}
        onChange={(targetId) => onChange({ ...zone, targetId })}
      />
      <FieldRow largeTextColumnCount={1}>
        <NoteField label="Lowest key" {...bindNumber('lowestNote')} />
        <NoteField label="Highest key" {...bindNumber('highestNote')} />
      </FieldRow>
      <FieldRow largeTextColumnCount={1}>
        <BufferedNumberField
          label="On channel"
          placeholder={baseChannel?.toString()}
          style={formStyles.cell}
          {...bindNumber('channel')}
        />
        <BufferedNumberField
          label="Transpose"
          placeholder="0"
          allowsNegative
          style={formStyles.cell}
          {...bindNumber('transposeSemitones')}
        />
      </FieldRow>
    </View>
  );
}
