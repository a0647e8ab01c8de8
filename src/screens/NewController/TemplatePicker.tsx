import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { cardStyles } from '@/components/common/OutlinedCard';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useCardLayout } from '@/components/layout/useCardLayout';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import { DAW_TEMPLATES } from '@/core/controllers/daw/dawTemplates';
import { getTemplateFeature } from '@/core/document/plans/requiredFeatures';
import { useFeatureGate } from '@/hooks/useFeature';
import type { ControllerChoice } from './useCreateController';

const MAX_COLUMN_COUNT = 3;

const TEMPLATE_GROUPS = [
  { title: 'In every plan', templates: DAW_TEMPLATES.filter(({ id }) => !getTemplateFeature(id)) },
  { title: 'DAW expansion', templates: DAW_TEMPLATES.filter(({ id }) => getTemplateFeature(id)) },
];

export function TemplatePicker({
  onSelect,
}: {
  onSelect: (choice: ControllerChoice) => void;
}): ReactElement[] {
  const requireFeature = useFeatureGate();
  const { cardWidth, gap, isCompact } = useCardLayout(MAX_COLUMN_COUNT);
  // A row needs the width of two compact cards.
  const width = isCompact ? 2 * cardWidth + gap : cardWidth;
  return TEMPLATE_GROUPS.map(({ title, templates }) => (
    <View key={title}>
      <SectionHeader title={title} />
      <View style={[styles.cardLayout, { gap }]}>
        {templates.map(({ id, name, color }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={id === 'generic' ? 'Any Mackie Control host' : undefined}
            leading={<IconTile icon={CONTROLLER_TYPE_VIEWS.daw.icon} hue={color} />}
            trailing={null}
            feature={getTemplateFeature(id)}
            style={[cardStyles.outline, styles.row, { width }]}
            onPress={() =>
              requireFeature(getTemplateFeature(id), () =>
                onSelect({ type: 'daw', name, templateId: id })
              )
            }
          />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  cardLayout: { flexDirection: 'row', flexWrap: 'wrap' },
  row: { minHeight: 60, maxWidth: '100%', paddingHorizontal: 13 },
});
