import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SelectField } from '@/components/fields/SelectField';
import type { PortInfo } from '@/core/runtime/ports';
import { palette, spacing } from '@/theme/tokens';
import type { PortSelection } from '@/screens/Connections/Ports/usePortSelection';
import { StepColumns } from './StepColumns';

const NO_INPUT = '';

interface SelectPortStepProps {
  ports: readonly PortInfo[];
  selection: PortSelection;
}

export function SelectPortStep({ ports, selection }: SelectPortStepProps): ReactElement {
  const inputs = ports.filter((port) => port.hasInput);
  const outputs = ports.filter((port) => port.hasOutput);

  return (
    <StepColumns>
      <OutlinedCard title="Send to" icon="arrow-up" role="radiogroup" style={styles.card}>
        {outputs.map((port) => {
          const isChecked = selection.portIds.midiOut === port.id;
          return (
            <ListRow
              key={port.id}
              role="radio"
              aria-checked={isChecked}
              title={port.name}
              trailing={
                <Icon
                  name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isChecked ? palette.accent : palette.textTertiary}
                />
              }
              hasDivider
              onPress={() => selection.assignDevice(port)}
            />
          );
        })}
        {outputs.length === 0 && (
          <ListRow
            title="No port can be sent to"
            subtitle="Go back and connect again."
            hasDivider
          />
        )}
      </OutlinedCard>
      <SelectField
        label="Receive from"
        hint="What arrives here moves your faders and lights your buttons."
        options={[
          { value: NO_INPUT, label: 'Nothing' },
          ...inputs.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={selection.portIds.midiIn ?? NO_INPUT}
        placeholder={selection.destination.midiInPortName}
        onChange={(portId) =>
          selection.assignPort(
            ['midiIn'],
            inputs.find(({ id }) => id === portId)
          )
        }
      />
    </StepColumns>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
