import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CheckList } from '@/components/fields/CheckList';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { PreviewCard } from '@/components/common/PreviewCard';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import {
  type ControllerDocument,
  type ControllerType,
  controllerTypeSchema,
} from '@/core/document/documentSchema';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { createPreviewDocument } from './createPreviewDocument';

const MIN_HORIZONTAL_CARD_WIDTH = 300;
/** From this window height, all three cards of a phone stay in view with their highlights. */
const MIN_HIGHLIGHTS_HEIGHT = 780;

function createTypePreviews(): { type: ControllerType; document: ControllerDocument }[] {
  return controllerTypeSchema.options.map((type) => ({
    type,
    document: createPreviewDocument(type, type === 'modular' ? STARTER_LAYOUTS[0] : undefined),
  }));
}

export function TypePicker({
  onSelect,
}: {
  onSelect: (type: ControllerType) => void;
}): ReactElement {
  const { sizeClass, width, height } = useLayoutSize();
  const [previews] = useState(createTypePreviews);
  const isStacked = height > width;
  const isRegular = sizeClass === 'regular';
  const hasRoomBesidePreview = width >= MIN_HORIZONTAL_CARD_WIDTH * useFontScale();
  const isHorizontal = isStacked && hasRoomBesidePreview;
  return (
    <View style={[styles.cards, !isStacked && styles.cardRow]}>
      {previews.map(({ type, document }) => {
        const highlights = (
          <CheckList items={CONTROLLER_TYPE_VIEWS[type].highlights.map((text) => ({ text }))} />
        );
        return (
          <PreviewCard
            key={type}
            aria-label={CONTROLLER_TYPES[type].name}
            accessibilityHint={CONTROLLER_TYPE_VIEWS[type].description}
            preview={<DocumentPreview document={document} />}
            isHorizontal={isHorizontal}
            style={!isStacked && styles.fill}
            onPress={() => onSelect(type)}
          >
            <View
              style={[styles.texts, isRegular && styles.regularTexts, isHorizontal && styles.fill]}
            >
              <View style={styles.titleRow}>
                {isRegular && (
                  <IconTile icon={CONTROLLER_TYPE_VIEWS[type].icon} hue={palette.accent} />
                )}
                <AppText variant={isRegular ? 'titleSmall' : 'heading'} style={styles.fill}>
                  {CONTROLLER_TYPES[type].name}
                </AppText>
                <Icon name="chevron-right" color={palette.textTertiary} />
              </View>
              <AppText
                color={palette.textSecondary}
                style={!isRegular && styles.compactDescription}
              >
                {CONTROLLER_TYPE_VIEWS[type].description}
              </AppText>
              {isRegular && highlights}
            </View>
            {!isRegular && isHorizontal && height >= MIN_HIGHLIGHTS_HEIGHT && (
              <View style={styles.highlights}>{highlights}</View>
            )}
          </PreviewCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { gap: spacing.md },
  cardRow: { flexDirection: 'row', marginVertical: 'auto' },
  texts: { justifyContent: 'center', gap: spacing.xs, padding: 12 },
  regularTexts: { gap: 12, padding: 20 },
  highlights: {
    width: '100%',
    padding: 12,
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  compactDescription: { fontSize: 13, lineHeight: 18 },
});
