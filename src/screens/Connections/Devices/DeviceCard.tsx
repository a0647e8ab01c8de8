import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { formatCount } from '@/core/common/formatCount';
import {
  canRemoveDestination,
  getDestinationName,
  isHostDestination,
  removeDestination,
} from '@/core/document/destinations/destinations';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import {
  countDestinationUsers,
  describeStoppedInputs,
} from '@/core/document/destinations/destinationUsage';
import type { Controller } from '@/core/document/documentSchema';
import { nameSchema } from '@/core/common/fieldSchemas';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { palette, spacing } from '@/theme/tokens';
import { OscSettings } from '../Osc/OscSettings';
import { PROTOCOL_APPEARANCES } from './deviceAppearance';
import { MidiDeviceFields } from './MidiDeviceFields';

interface DeviceCardProps {
  controller: Controller;
  destination: Destination;
}

function describeRemoval({ controller, destination }: DeviceCardProps, userCount: number): string {
  if (userCount === 0) return 'No control uses it.';
  const fallback = controller.destinations.find(
    ({ id, protocol }) => id !== destination.id && protocol === destination.protocol
  );
  const outcome = fallback ? `to ${getDestinationName(fallback)} instead` : 'no OSC';
  return `${formatCount(userCount, 'control')} will send ${outcome}.`;
}

function validateName(
  { controller, destination }: DeviceCardProps,
  name: string
): string | undefined {
  const isTaken = controller.destinations.some(
    (other) => other.id !== destination.id && other.name === name
  );
  if (isTaken) return 'Another device has this name.';
  return nameSchema.safeParse(name).error?.issues[0]?.message;
}

/** The settings of one device. */
export function DeviceCard(props: DeviceCardProps): ReactElement {
  const { controller, destination } = props;
  const { configurePorts, updateDocument } = useAppContext().stores.library.getState();
  const document = useAppStore('library', ({ documents }) => documents.get(controller.id));
  const [isRemoving, setIsRemoving] = useState(false);
  const userCount = useMemo(
    () => (document ? countDestinationUsers(document, destination.id) : 0),
    [document, destination.id]
  );
  const name = getDestinationName(destination);
  const { icon, hue } = PROTOCOL_APPEARANCES[destination.protocol];
  const usage =
    userCount > 0 ? `Used by ${formatCount(userCount, 'control')}` : 'No control uses it yet';

  function removeDevice(): void {
    setIsRemoving(false);
    void updateDocument(controller.id, (current) => ({
      ...current,
      controller: removeDestination(current.controller, destination.id),
    }));
  }

  return (
    <OutlinedCard style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} hue={hue} />
        <View style={styles.names}>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
          <AppText variant="label" color={palette.textTertiary}>
            {isHostDestination(controller, destination) ? 'Your DAW' : usage}
          </AppText>
        </View>
        {canRemoveDestination(controller, destination) && (
          <IconButton
            icon="delete-outline"
            label={`Remove ${name}`}
            variant="plain"
            isDestructive
            onPress={() => setIsRemoving(true)}
          />
        )}
      </View>
      <BufferedTextField
        label="Name"
        value={name}
        validate={(text) => validateName(props, text.trim())}
        onChange={(text) =>
          void configurePorts(controller.id, { name: text.trim() }, destination.id)
        }
      />
      {destination.protocol === 'midi' ? (
        <MidiDeviceFields controller={controller} destinationId={destination.id} />
      ) : (
        <OscSettings controllerId={controller.id} destination={destination} />
      )}
      <ConfirmDialog
        isVisible={isRemoving}
        title={`Remove ${name}?`}
        message={[
          describeRemoval(props, userCount),
          describeStoppedInputs(controller, destination.id),
        ]
          .filter(Boolean)
          .join(' ')}
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeDevice}
        onCancel={() => setIsRemoving(false)}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: spacing.xs },
  names: { flex: 1, gap: 2 },
});
