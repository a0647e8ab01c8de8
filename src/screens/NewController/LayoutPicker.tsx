import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { LockBadge } from '@/components/common/LockBadge';
import { PreviewCard } from '@/components/common/PreviewCard';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useCardLayout } from '@/components/layout/useCardLayout';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import { STARTER_PURPOSES } from '@/content/starters/starterLayouts';
import type { Feature } from '@/core/document/plans/features';
import { useAppContext } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { listStarterChoices, type StarterChoice } from './listStarterChoices';
import type { ControllerChoice } from './useCreateController';

const MAX_COLUMN_COUNT = 4;

interface LayoutCardProps {
  name: string;
  description: string;
  preview: ReactNode;
  feature?: Feature;
  onSelect: () => void;
}

function LayoutCard({
  name,
  description,
  preview,
  feature,
  onSelect,
}: LayoutCardProps): ReactElement {
  const { cardWidth } = useCardLayout(MAX_COLUMN_COUNT);
  const requireFeature = useFeatureGate();
  return (
    <PreviewCard
      aria-label={name}
      accessibilityHint={description}
      preview={preview}
      feature={feature}
      style={{ width: cardWidth }}
      onPress={() => requireFeature(feature, onSelect)}
    >
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="button" style={styles.title}>
            {name}
          </AppText>
          <LockBadge feature={feature} />
        </View>
        <AppText variant="label" color={palette.textSecondary} style={styles.description}>
          {description}
        </AppText>
      </View>
    </PreviewCard>
  );
}

export function LayoutPicker({
  onSelect,
}: {
  onSelect: (choice: ControllerChoice) => void;
}): ReactElement {
  const { createId } = useAppContext().services;
  const windowSize = useLayoutSize();
  const { gap } = useCardLayout(MAX_COLUMN_COUNT);
  const [choices] = useState(() => listStarterChoices(windowSize));

  const blankCard = (
    <LayoutCard
      name="Blank"
      description="An empty page, opened in the Editor"
      preview={
        <View style={styles.blankPreview}>
          <IconTile icon="plus" hue={palette.accent} size={52} />
        </View>
      }
      onSelect={() => onSelect({ type: 'modular', name: 'My Controller' })}
    />
  );

  function renderStarter({ starter, document, feature }: StarterChoice): ReactElement {
    const { id, name, description, themeId, createPages, completeDocument } = starter;
    return (
      <LayoutCard
        key={id}
        name={name}
        description={description}
        preview={<DocumentPreview document={document} />}
        feature={feature}
        onSelect={() =>
          onSelect({
            type: 'modular',
            name,
            themeId,
            pages: createPages(createId),
            completeDocument,
          })
        }
      />
    );
  }

  return (
    <View style={styles.sections}>
      {STARTER_PURPOSES.map(({ purpose, title }, index) => (
        <View key={purpose} style={styles.section}>
          <SectionHeader title={title} />
          <View style={[styles.cardLayout, { gap }]}>
            {index === 0 && blankCard}
            {choices.filter(({ starter }) => starter.purpose === purpose).map(renderStarter)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  section: { gap: spacing.xs },
  cardLayout: { flexDirection: 'row', flexWrap: 'wrap' },
  blankPreview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  texts: { gap: spacing.xs, padding: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, fontSize: 15 },
  description: { lineHeight: 17 },
});
