import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { useNewController } from '@/hooks/controller/useNewController';
import { palette, radii, spacing } from '@/theme/tokens';

export function NewControllerCard({ width }: { width: number }): ReactElement {
  const { isLibraryFull, startNewController } = useNewController();
  const title = isLibraryFull ? 'Make room for more' : 'New controller';
  return (
    <SpringPressable
      aria-label={title}
      style={[styles.card, { width, minHeight: width * 0.9 }]}
      onPress={startNewController}
    >
      <View style={styles.circle}>
        <Icon name={isLibraryFull ? 'star-four-points' : 'plus'} size={26} color={palette.accent} />
      </View>
      <AppText variant="button" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="label" color={palette.textSecondary} style={styles.text}>
        {isLibraryFull ? 'Your plan is full. See plans' : 'Modular, DAW or Grid'}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.trackIdle,
  },
  circle: {
    width: 52,
    height: 52,
    marginBottom: 10,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentSurface,
  },
  text: { textAlign: 'center' },
});
