import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type {
  MidiDestination,
  OscDestination,
} from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';
import { usePortSelection } from '../Ports/usePortSelection';
import { PortSelect } from './PortSelect';

interface ChoiceProps<TDestination> {
  controller: Controller;
  destination: TDestination;
}

function MidiPortChoice({ controller, destination }: ChoiceProps<MidiDestination>): ReactElement {
  const selection = usePortSelection(controller, destination.id);
  const label = `Port for ${getDestinationName(destination)}`;
  return <PortSelect label={label} role="midiOut" selection={selection} />;
}

function OscChoice({ controller, destination }: ChoiceProps<OscDestination>): ReactElement {
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const { id, oscHost, oscPort, isOscEnabled = false } = destination;
  const title = getDestinationName(destination);
  if (oscHost === undefined)
    return <ListRow title={title} subtitle="Enter its address in Connections." />;
  return (
    <SwitchRow
      title={title}
      subtitle={`Send OSC to ${oscHost}, port ${oscPort}`}
      value={isOscEnabled}
      onChange={(isOn) => void configurePorts(controller.id, { isOscEnabled: isOn }, id)}
    />
  );
}

interface DevicePortsSheetProps {
  controller: Controller;
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for a port for each device, as a shared controller or another interface needs. */
export function DevicePortsSheet({
  controller,
  isVisible,
  onClose,
}: DevicePortsSheetProps): ReactElement {
  const navigation = useAppNavigation();

  function openConnections(): void {
    onClose();
    navigation.navigate('ControllerConnections', { controllerId: controller.id });
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title="Choose a port for each device"
      subtitle={controller.name}
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Connections" style={styles.button} onPress={openConnections} />
          <ActionButton label="Done" variant="primary" style={styles.button} onPress={onClose} />
        </>
      }
    >
      <View style={styles.choices}>
        {controller.destinations.map((destination) =>
          destination.protocol === 'midi' ? (
            <MidiPortChoice
              key={destination.id}
              controller={controller}
              destination={destination}
            />
          ) : (
            <OscChoice key={destination.id} controller={controller} destination={destination} />
          )
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, choices: { gap: spacing.sm } });
