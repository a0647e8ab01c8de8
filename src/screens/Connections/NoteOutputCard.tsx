import type { ReactElement } from 'react';

import { OutlinedCard } from '../../components/common/OutlinedCard';
import { SelectField } from '../../components/common/SelectField';
import { usePorts } from '../../hooks/usePorts';
import type { PortSelection } from './usePortSelection';

const SAME_AS_OUTPUT = '';

/** The second output of a grid controller. */
export function NoteOutputCard({ selection }: { selection: PortSelection }): ReactElement {
  const outputs = usePorts().filter((port) => port.hasOutput);
  return (
    <OutlinedCard title="Note mode" icon="music-note">
      <SelectField
        label="Send notes to"
        hint="A second port lets you play an instrument while the first one launches clips."
        placeholder={`${selection.controller.noteOutPortName ?? 'Port'} (lost)`}
        options={[
          { value: SAME_AS_OUTPUT, label: 'The same port as Out' },
          ...outputs.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={selection.portIds.noteOut ?? SAME_AS_OUTPUT}
        onChange={(portId) =>
          selection.assignPort(
            ['noteOut'],
            outputs.find((port) => port.id === portId)
          )
        }
      />
    </OutlinedCard>
  );
}
