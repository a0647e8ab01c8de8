import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { mixColors } from '@/core/common/color';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { usePorts } from '@/hooks/connections/usePorts';
import { palette, radii, spacing } from '@/theme/tokens';
import { createPortOption } from '../Devices/portOptions';
import { usePortSelection } from '../Ports/usePortSelection';
import { AffectedSongs } from './AffectedSongs';
import type { CheckedDevice } from './useSoundcheck';

interface MissingDeviceProps {
  controller: Controller;
  device: CheckedDevice;
}

function getAdvice(destination: Destination): string {
  if (destination.protocol === 'osc') {
    return 'Check its address and that OSC is turned on, and that both are on one network.';
  }
  const hasPort = (destination.midiOutPort ?? destination.midiInPort) !== undefined;
  return hasPort
    ? 'Check its cable and power. It reconnects by itself when it is back.'
    : 'Plug it in, then choose its port.';
}

function OtherPortButton({ controller, device }: MissingDeviceProps): ReactElement | null {
  const selection = usePortSelection(controller, device.destination.id);
  const outputs = usePorts().filter(({ hasOutput }) => hasOutput);
  const [isOpen, setIsOpen] = useState(false);
  if (outputs.length === 0) return null;
  return (
    <>
      <ActionButton
        label={selection.isUnassigned ? 'Choose a port' : 'Use another port'}
        icon="swap-horizontal"
        variant="primary"
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={`Port for ${getDestinationName(device.destination)}`}
        options={outputs.map((port) => ({
          ...createPortOption(selection, 'midiOut', port),
          value: port,
        }))}
        value={undefined}
        onChange={selection.assignDevice}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function MissingDevice({ controller, device }: MissingDeviceProps): ReactElement {
  const { destination, detail } = device;
  return (
    <View style={styles.panel}>
      <ListRow
        title={getDestinationName(destination)}
        subtitle={detail}
        subtitleColor={palette.textError}
        leading={<Icon name="alert-circle" color={palette.statusLost} />}
      />
      <AppText color={palette.textSecondary}>{getAdvice(destination)}</AppText>
      <AffectedSongs controllerId={controller.id} destinationId={destination.id} />
      {destination.protocol === 'midi' && (
        <OtherPortButton controller={controller} device={device} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.errorBorder,
    backgroundColor: mixColors(palette.surfaceCard, palette.statusLost, 0.07),
  },
});
