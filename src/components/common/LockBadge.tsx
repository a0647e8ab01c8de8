import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Feature, FEATURES, PLAN_NAMES } from '@/core/document/plans/features';
import { useLockHint } from '@/hooks/useFeature';
import { fontScaleLimits, palette, radii } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Names the plan that unlocks `feature`. Renders nothing when the current plan has it. */
export function LockBadge({ feature }: { feature: Feature | undefined }): ReactElement | null {
  const lockHint = useLockHint(feature);
  if (!feature || !lockHint) return null;
  return (
    <View accessible role="img" aria-label={lockHint} style={styles.badge}>
      <Icon name="lock" size={11} color={palette.accentText} />
      <AppText
        variant="caption"
        color={palette.accentText}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
      >
        {PLAN_NAMES[FEATURES[feature].plan]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: palette.accentSurface,
  },
});
