import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LockBadge } from '@/components/common/LockBadge';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { PreviewCard } from '@/components/common/PreviewCard';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import { THEME_NAMES } from '@/content/themeNames';
import { getControlHue } from '@/core/common/color';
import { createPage } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import { type ControllerPage, type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import { applyLayout } from '@/core/editor/layout';
import { selectTheme } from '@/core/editor/edits/pageEdits';
import { getThemeFeature } from '@/core/document/plans/requiredFeatures';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';

/** A few large controls show a theme's shapes better than the user's whole page would. */
const SAMPLE_PAGE: ControllerPage = {
  ...createPage('sample', 'Sample'),
  width: 28,
  height: 19,
  modules: [
    createModule('knob', 'knob', {
      label: 'Cutoff',
      x: 1,
      y: 1,
      w: 12,
      h: 12,
      defaultValues: [92],
    }),
    createModule('button', 'button', {
      label: 'Glide',
      x: 1,
      y: 14,
      w: 12,
      h: 4,
      color: getControlHue(1),
      buttonMode: 'toggle',
      defaultValues: [127],
    }),
    ...['Saw', 'Sub'].map((label, index) =>
      createModule(label, 'fader', {
        label,
        x: 15 + index * 6,
        y: 1,
        h: 17,
        color: getControlHue(3 + index),
        defaultValues: [100 - index * 45],
      })
    ),
  ],
};

function ThemeCard({
  themeId,
  onSelect,
}: {
  themeId: ThemeId;
  onSelect: () => void;
}): ReactElement {
  const document = useWorkspaceState((state) => state.document);
  const isChecked = useWorkspaceState(({ layout }) => layout.themeId === themeId);
  const sample = useMemo(
    () => applyLayout(document, { themeId, baseChannel: 1, pages: [SAMPLE_PAGE] }),
    [document, themeId]
  );
  return (
    <PreviewCard
      preview={<DocumentPreview document={sample} />}
      role="radio"
      aria-label={THEME_NAMES[themeId]}
      aria-checked={isChecked}
      style={[styles.card, isChecked && styles.checkedCard]}
      onPress={onSelect}
    >
      <View style={styles.caption}>
        <AppText variant="button" style={styles.name}>
          {THEME_NAMES[themeId]}
        </AppText>
        <LockBadge feature={getThemeFeature(themeId)} />
        {isChecked && <Icon name="check" size={20} color={palette.accent} />}
      </View>
    </PreviewCard>
  );
}

export function ThemeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { runEdit } = useWorkspace();
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';
  return (
    <ModalSheet isVisible title="Theme" maxWidth={isShort ? 800 : 560} onClose={onClose}>
      <View role="radiogroup" aria-label="Theme" style={[styles.grid, isShort && styles.singleRow]}>
        {themeIdSchema.options.map((themeId) => (
          <ThemeCard
            key={themeId}
            themeId={themeId}
            onSelect={() => {
              onClose();
              runEdit(selectTheme(themeId));
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  singleRow: { flexWrap: 'nowrap' },
  card: { flexShrink: 1, flexBasis: '45%', flexGrow: 1, backgroundColor: palette.surfaceRaised },
  checkedCard: { borderColor: palette.accent },
  caption: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
  },
  name: { flex: 1 },
});
