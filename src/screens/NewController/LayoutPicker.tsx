import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { LockBadge } from '@/components/common/LockBadge';
import { PreviewCard } from '@/components/common/PreviewCard';
import { useCardLayout } from '@/components/layout/useCardLayout';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import type { Feature } from '@/core/document/plans/features';
import { useAppContext } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { listStarterChoices } from './listStarterChoices';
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
  return (
    <View style={[styles.cardLayout, { gap }]}>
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
      {choices.map(
        ({
          starter: { id, name, description, themeId, createPages, completeDocument },
          document,
          feature,
        }) => (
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
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cardLayout: { flexDirection: 'row', flexWrap: 'wrap' },
  blankPreview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  texts: { gap: spacing.xs, padding: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, fontSize: 15 },
  description: { lineHeight: 17 },
});
