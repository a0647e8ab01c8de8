import type { ChoiceOption } from '@/components/fields/choiceOption';
import {
  getDestinationName,
  listMidiDestinations,
} from '@/core/document/destinations/destinations';
import { getPortReference, type PortRole } from '@/core/runtime/destinationPorts';
import type { PortInfo } from '@/core/runtime/ports';
import type { PortSelection } from '../Ports/usePortSelection';
import { PORT_KIND_APPEARANCES } from './deviceAppearance';

/** Its description names whatever else uses the port for `role`. */
export function createPortOption(
  { controller, destination }: PortSelection,
  role: PortRole,
  { id, name, kind, isBusy }: PortInfo
): ChoiceOption<string> {
  const otherNames = listMidiDestinations(controller)
    .filter((other) => other !== destination && getPortReference(other, role)?.id === id)
    .map(getDestinationName);
  if (isBusy && role === 'midiOut') otherNames.push('another app');
  const { name: kindName, icon } = PORT_KIND_APPEARANCES[kind];
  const description =
    otherNames.length > 0 ? `${kindName} · used by ${otherNames.join(', ')}` : kindName;
  return { value: id, label: name, icon, description };
}
