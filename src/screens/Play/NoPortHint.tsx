import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { useSurfaceSession } from '@/components/surfaceFrame/useSurfaceSession';
import { getDestinationName } from '@/core/document/destinations';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNetworkJoin } from '@/hooks/useNetworkJoin';
import { useConnectionSummary } from '@/hooks/usePorts';
import { spacing } from '@/theme/tokens';

/** Explains why nothing is heard. A port lost during play gets no banner, so the controls stay put. */
export function NoPortHint(): ReactElement | null {
  const { controller, isLocked } = useSurfaceSession();
  const { status, unavailableDestinations } = useConnectionSummary(controller);
  const isRegular = useLayoutSize().sizeClass === 'regular';
  const navigation = useAppNavigation();
  const [isDismissed, setIsDismissed] = useState(false);
  const [hasConnected, setHasConnected] = useState(false);
  if (status === 'connected' && !hasConnected) setHasConnected(true);
  // The strip offers Join for a known network session.
  const canJoin = useNetworkJoin(controller) !== undefined;
  const isPortMissing = status === 'lost' && !hasConnected && !canJoin;
  if ((status !== 'closed' && !isPortMissing) || isDismissed || isLocked) return null;

  const names = unavailableDestinations.map(getDestinationName).join(', ');
  const verb = unavailableDestinations.length > 1 ? 'are' : 'is';
  return (
    <NoticeBanner
      icon="midi-port"
      message={
        names ? `${names} ${verb} not connected.` : 'Nothing is sent until you choose a port.'
      }
      action={{
        label: 'Choose a port',
        onPress: () =>
          navigation.navigate('ControllerConnections', { controllerId: controller.id }),
      }}
      onDismiss={() => setIsDismissed(true)}
      style={[styles.banner, isRegular && styles.wideMargin]}
    />
  );
}

// The margins match those of the strip above.
const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  wideMargin: { marginHorizontal: 12 },
});
