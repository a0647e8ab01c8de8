import type { ReactElement } from 'react';

import type { ChoiceOption } from '@/components/fields/choiceOption';
import { SelectField } from '@/components/fields/SelectField';
import { getDestinationName, listMidiDestinations } from '@/core/document/destinations';
import { getPortReference, type PortRole, supportsRole } from '@/core/runtime/destinationPorts';
import type { PortInfo } from '@/core/runtime/ports';
import { usePorts } from '@/hooks/usePorts';
import type { PortSelection } from '../usePortSelection';
import { PORT_KIND_APPEARANCES } from './deviceAppearance';

const NO_PORT = '';

interface PortSelectProps {
  label: string;
  role: PortRole;
  selection: PortSelection;
}

export function PortSelect({ label, role, selection }: PortSelectProps): ReactElement {
  const { controller, destination, missingPorts } = selection;
  const ports = usePorts().filter((port) => supportsRole(port, role));
  const missingName = missingPorts.find(({ roles }) => roles.includes(role))?.reference.name;

  function createOption({ id, name, kind, isBusy }: PortInfo): ChoiceOption<string> {
    const otherNames = listMidiDestinations(controller)
      .filter((other) => other !== destination && getPortReference(other, role)?.id === id)
      .map(getDestinationName);
    if (isBusy && role === 'midiOut') otherNames.push('another app');
    const { name: kindName, icon } = PORT_KIND_APPEARANCES[kind];
    const description =
      otherNames.length > 0 ? `${kindName} · used by ${otherNames.join(', ')}` : kindName;
    return { value: id, label: name, icon, description };
  }

  function choosePort(portId: string): void {
    const port = ports.find(({ id }) => id === portId);
    if (port && role === 'midiOut') selection.assignOutput(port);
    else selection.assignPort([role], port);
  }

  return (
    <SelectField
      label={label}
      options={[...ports.map(createOption), { value: NO_PORT, label: 'None', icon: 'cancel' }]}
      value={missingName === undefined ? (selection.portIds[role] ?? NO_PORT) : undefined}
      placeholder={missingName}
      error={missingName && 'Missing. Plug it in, or choose another port.'}
      onChange={choosePort}
    />
  );
}
