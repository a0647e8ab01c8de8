import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '../../components/common/NoticeBanner';
import { useSurfaceSession } from '../../components/surfaceFrame/useSurfaceSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectionSummary } from '../../hooks/usePorts';
import { spacing } from '../../theme/tokens';

/** Explains why nothing is heard. A lost port gets no banner, so the controls never move on stage. */
export function NoPortHint(): ReactElement | null {
  const { controller, isLocked } = useSurfaceSession();
  const { status } = useConnectionSummary(controller);
  const navigation = useAppNavigation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (status !== 'closed' || isDismissed || isLocked) return null;
  return (
    <NoticeBanner
      icon="midi-port"
      message="Nothing is sent until you choose a port."
      action={{
        label: 'Choose a port',
        onPress: () =>
          navigation.navigate('ControllerConnections', { controllerId: controller.id }),
      }}
      onDismiss={() => setIsDismissed(true)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 12, marginBottom: spacing.sm } });
