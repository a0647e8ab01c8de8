import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Feature, FEATURES, PLAN_NAMES } from '../../core/plans/features';
import { useHasFeature } from '../../hooks/useFeature';
import { palette, radii } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Names the plan that unlocks `feature`. Renders nothing when the current plan has it. */
export function LockBadge({ feature }: { feature: Feature | undefined }): ReactElement | null {
  const isUnlocked = useHasFeature(feature);
  if (isUnlocked || !feature) return null;
  const planName = PLAN_NAMES[FEATURES[feature].plan];
  return (
    <View accessible role="img" aria-label={`Needs ${planName}`} style={styles.badge}>
      <Icon name="lock" size={11} color={palette.accentText} />
      <AppText variant="caption" color={palette.accentText} maxFontSizeMultiplier={1.3}>
        {planName}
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
