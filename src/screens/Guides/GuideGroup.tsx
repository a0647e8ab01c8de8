import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconGlyphName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import type { Guide, GuideCategory } from '@/content/guides/Guide';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFontScale } from '@/hooks/window/useFontScale';
import { spacing } from '@/theme/tokens';

export const GUIDE_CATEGORIES: Record<GuideCategory, { title: string; icon: IconGlyphName }> = {
  basics: { title: 'Get started', icon: 'flag-outline' },
  connection: { title: 'Connect', icon: 'midi-port' },
  daw: { title: 'Set up your DAW', icon: CONTROLLER_TYPE_VIEWS.daw.icon },
  grid: { title: 'Grid launcher', icon: CONTROLLER_TYPE_VIEWS.grid.icon },
  scoring: { title: 'Follow the track', icon: 'music-clef-treble' },
};

const ICONS_BY_ID_PREFIX: Record<string, IconGlyphName> = {
  wired: 'usb',
  network: 'wifi',
  bluetooth: 'bluetooth',
  app: 'apps',
  osc: 'access-point',
  first: 'pencil-ruler',
  troubleshooting: 'wrench-outline',
  grid: 'play-outline',
  follow: 'page-next-outline',
};

interface GuideGroupProps {
  category: GuideCategory;
  /** Those of other categories are skipped. */
  guides: readonly Guide[];
}

export function GuideGroup({ category, guides }: GuideGroupProps): ReactElement | null {
  const navigation = useAppNavigation();
  const hasLargeText = useFontScale() > 1;
  const ownGuides = guides.filter((guide) => guide.category === category);
  if (ownGuides.length === 0) return null;
  // The DAW guides differ only by name, so they are listed in two columns without a summary.
  const isDense = category === 'daw';
  const hasTwoColumns = isDense && !hasLargeText;
  return (
    <OutlinedCard {...GUIDE_CATEGORIES[category]} style={styles.card}>
      <View style={hasTwoColumns && styles.denseList}>
        {ownGuides.map(({ id, title, summary }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={isDense ? undefined : summary}
            icon={ICONS_BY_ID_PREFIX[id.split('-')[0] ?? '']}
            hasDivider
            style={hasTwoColumns && styles.denseRow}
            onPress={() => navigation.navigate('Guide', { guideId: id, showsNextStep: true })}
          />
        ))}
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  denseList: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  denseRow: { width: '48%', minHeight: 48, gap: 0 },
});
