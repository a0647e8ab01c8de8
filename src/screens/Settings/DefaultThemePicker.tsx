import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LockBadge } from '@/components/common/LockBadge';
import { PreviewCard } from '@/components/common/PreviewCard';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import { createThemeIllustration } from '@/content/illustrations';
import { THEME_NAMES } from '@/content/themeNames';
import { themeIdSchema } from '@/core/document/documentSchema';
import { getAllowedTheme } from '@/core/document/plans/allowedTheme';
import { getThemeFeature } from '@/core/document/plans/requiredFeatures';
import { useAppStore } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette, radii, spacing } from '@/theme/tokens';

const THEMES = themeIdSchema.options.map((id) => ({
  id,
  illustration: createThemeIllustration(id),
}));

export function DefaultThemePicker(): ReactElement {
  const requireFeature = useFeatureGate();
  const plan = useAppStore('plan', (state) => state.plan);
  const defaultThemeId = useAppStore('settings', ({ settings }) =>
    getAllowedTheme(plan, settings.defaultThemeId)
  );
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <View role="radiogroup" aria-label="Default theme" style={styles.group}>
      {THEMES.map(({ id, illustration }) => {
        const isChecked = id === defaultThemeId;
        return (
          <PreviewCard
            key={id}
            role="radio"
            aria-label={THEME_NAMES[id]}
            aria-checked={isChecked}
            feature={getThemeFeature(id)}
            preview={<DocumentPreview document={illustration} />}
            style={[styles.card, isChecked && styles.checkedCard]}
            onPress={() =>
              requireFeature(getThemeFeature(id), () => updateSettings({ defaultThemeId: id }))
            }
          >
            <View style={styles.titleRow}>
              <AppText variant="button" color={isChecked ? palette.accentText : undefined}>
                {THEME_NAMES[id]}
              </AppText>
              <LockBadge feature={getThemeFeature(id)} />
              {isChecked && <Icon name="check-circle" size={18} color={palette.accent} />}
            </View>
          </PreviewCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    borderRadius: radii.button,
    backgroundColor: palette.surfaceRaised,
  },
  checkedCard: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
  titleRow: {
    minHeight: 38,
    paddingHorizontal: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
