import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { getNoticeColors } from '@/components/host/noticeColors';
import type { SurfaceNotice } from '@/components/host/useHostNotice';
import { TOOLBAR_FONT_SCALE, ToolbarButton } from '@/components/surfaceFrame/ToolbarButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, radii, spacing } from '@/theme/tokens';

/** A message over the strip displays. The controls below it stay usable. */
export function DisplayNotice({ icon, hue, title, message, action }: SurfaceNotice): ReactElement {
  const { sizeClass } = useLayoutSize();
  useAnnouncement(`${title}. ${message}`);
  const colors = getNoticeColors(hue);
  return (
    <View style={[styles.notice, sizeClass === 'compactLandscape' && styles.flush, colors]}>
      {sizeClass !== 'compactPortrait' && <Icon name={icon} color={hue} />}
      <View accessible role="status" style={styles.text}>
        <AppText variant="button" maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="label"
          color={palette.textSecondary}
          maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
        >
          {message}
        </AppText>
      </View>
      {action && <ToolbarButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    paddingLeft: spacing.sm + spacing.xs,
    paddingRight: 7,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  flush: { paddingRight: 0 },
  text: { flex: 1, gap: 1, paddingVertical: 2 },
});
