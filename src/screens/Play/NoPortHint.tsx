import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import {
  getDestinationName,
  hasAddedDestinations,
} from '@/core/document/destinations/destinations';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useNetworkJoin } from '@/hooks/connections/useNetworkJoin';
import { useConnectionSummary } from '@/hooks/connections/usePorts';
import { DevicePortsSheet } from '@/screens/Connections/Devices/DevicePortsSheet';
import { spacing } from '@/theme/tokens';

function describeUnavailable(destinations: readonly Destination[]): string {
  if (destinations.length === 0) return 'Nothing is sent until you choose a port.';
  const names = destinations.map(getDestinationName);
  const lastName = names.pop();
  if (names.length === 0) return `${lastName} is not connected.`;
  return `${names.join(', ')} and ${lastName} are not connected.`;
}

/** Explains why nothing is sent. A port lost during play gets no banner, which would move the controls. */
export function NoPortHint(): ReactElement {
  const { controller, isLocked } = useSurfacePane();
  const { status, unavailableDestinations } = useConnectionSummary(controller);
  const isRegular = useLayoutSize().sizeClass === 'regular';
  const navigation = useAppNavigation();
  const [isDismissed, setIsDismissed] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);
  const [hasConnected, setHasConnected] = useState(false);
  if ((status === 'connected' || status === 'unconfirmed') && !hasConnected) setHasConnected(true);
  // The strip offers Join for a known network session.
  const canJoin = useNetworkJoin(controller) !== undefined;
  const isPortMissing = status === 'lost' && !hasConnected && !canJoin;
  const isShown = (status === 'closed' || isPortMissing) && !isDismissed && !isLocked;
  const hasDevices = hasAddedDestinations(controller);

  function choosePorts(): void {
    if (hasDevices) setIsChoosing(true);
    else navigation.navigate('ControllerConnections', { controllerId: controller.id });
  }

  return (
    <>
      {isShown && (
        <NoticeBanner
          icon="midi-port"
          message={describeUnavailable(unavailableDestinations)}
          action={{ label: hasDevices ? 'Choose ports' : 'Choose a port', onPress: choosePorts }}
          onDismiss={() => setIsDismissed(true)}
          style={[styles.banner, isRegular && styles.wideMargin]}
        />
      )}
      <DevicePortsSheet
        controller={controller}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

// The margins match those of the strip above.
const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  wideMargin: { marginHorizontal: 12 },
});
