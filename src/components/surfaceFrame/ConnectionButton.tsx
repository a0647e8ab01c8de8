import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectionSummary } from '../../hooks/usePorts';
import { palette } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { StatusDot } from '../common/StatusDot';
import { STRIP_FONT_SCALE, stripStyles } from './StripButton';
import { StripPressable } from './StripPressable';
import { useSurfaceSession } from './useSurfaceSession';

export function ConnectionButton({ showsText }: { showsText: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { controller, isLocked } = useSurfaceSession();
  const { status, text } = useConnectionSummary(controller);
  const isLost = status === 'lost';
  return (
    <StripPressable
      label={`Connection: ${text}`}
      // Not disabled under the lock, because the status must stay at full brightness.
      onPress={() => {
        if (!isLocked)
          navigation.navigate('ControllerConnections', { controllerId: controller.id });
      }}
      style={
        showsText ? [stripStyles.padded, styles.text] : [stripStyles.raised, isLost && styles.lost]
      }
    >
      <StatusDot status={status} />
      {showsText && (
        <AppText
          variant="button"
          color={isLost ? palette.textError : palette.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={STRIP_FONT_SCALE}
          style={stripStyles.label}
        >
          {text}
        </AppText>
      )}
    </StripPressable>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 150 },
  lost: { borderColor: palette.statusLost },
});
