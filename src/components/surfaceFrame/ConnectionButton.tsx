import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { hasAddedDestinations } from '@/core/document/destinations/destinations';
import type { ConnectionSummary } from '@/core/runtime/connectionSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNetworkJoin } from '@/hooks/connections/useNetworkJoin';
import { useConnectionSummary } from '@/hooks/connections/usePorts';
import { palette } from '@/theme/tokens';
import { StatusDot } from '@/components/common/StatusDot';
import { ToolbarLabel, toolbarStyles } from './ToolbarButton';
import { ToolbarPressable } from './ToolbarPressable';
import { useLostDeviceToast } from './useLostDeviceToast';
import { useSurfacePane } from './useSurfacePane';

/** The state of a host that the ports cannot tell, and what a press does about it. */
export interface HostConnection extends ConnectionSummary {
  onPress: () => void;
}

interface ConnectionButtonProps {
  /** Shown instead of the state of the ports. */
  host?: HostConnection;
  showsText: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens Connections, or joins the controller's network session when that is what it lacks. */
export function ConnectionButton({ host, showsText, style }: ConnectionButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const { controller, isLocked } = useSurfacePane();
  const portSummary = useConnectionSummary(controller);
  const { status, text } = host ?? portSummary;
  const join = useNetworkJoin(controller);
  const isLost = status === 'lost';
  // Without text, the dot cannot say which of several devices is lost.
  useLostDeviceToast(portSummary, !showsText && hasAddedDestinations(controller));

  if (join && !host) {
    const label = `Join ${join.sessionName}`;
    return (
      <ToolbarPressable
        label={label}
        onPress={join.joinSession}
        style={[
          toolbarStyles.raised,
          styles.lost,
          showsText && [toolbarStyles.padded, styles.text],
          style,
        ]}
      >
        <ToolbarLabel color={palette.textError} text={showsText ? label : 'Join'} />
      </ToolbarPressable>
    );
  }
  return (
    <ToolbarPressable
      label={`Connection: ${text}`}
      // Not disabled under the lock, because the status must stay at full brightness.
      onPress={() => {
        if (isLocked) return;
        if (host) host.onPress();
        else navigation.navigate('ControllerConnections', { controllerId: controller.id });
      }}
      style={[
        showsText
          ? [toolbarStyles.padded, styles.text]
          : [toolbarStyles.raised, isLost && styles.lost],
        style,
      ]}
    >
      <StatusDot status={status} />
      {showsText && (
        <ToolbarLabel color={isLost ? palette.textError : palette.textSecondary} text={text} />
      )}
    </ToolbarPressable>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 150 },
  lost: { borderColor: palette.statusLost },
});
