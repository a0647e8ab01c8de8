import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconGlyphName } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { OutlinedCard } from '../../components/common/OutlinedCard';
import { spacing } from '../../theme/tokens';

const FORMATS: { icon: IconGlyphName; title: string; subtitle: string }[] = [
  { icon: 'tune-vertical', title: 'Faderloom controller or backup', subtitle: '.faderloom.json' },
  { icon: 'view-dashboard-outline', title: 'TouchOSC layout', subtitle: '.tosc or .touchosc' },
  { icon: 'violin', title: 'Cubase or Logic articulations', subtitle: '.expressionmap or .plist' },
  { icon: 'knob', title: 'MIDI Guide synthesizer chart', subtitle: '.csv' },
];

export function FormatList(): ReactElement {
  return (
    <OutlinedCard style={styles.card}>
      {FORMATS.map((format, index) => (
        <ListRow key={format.title} {...format} hasDivider={index > 0} />
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingVertical: spacing.xs,
    marginBottom: spacing.xl,
  },
});
