import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { mixColors } from '@/core/common/color';
import { palette, radii } from '@/theme/tokens';
import type { LegendEntry } from './legendEntries';
import { SideCard } from './SideCard';

function LegendRow({ title, detail, color, icon, isOutlined }: LegendEntry): ReactElement {
  const backgroundColor = isOutlined ? mixColors(palette.surfaceBase, color, 0.2) : color;
  return (
    <View accessible style={styles.row}>
      <View style={[styles.swatch, { backgroundColor, borderColor: color }]}>
        {icon && <Icon name={icon} size={20} color={isOutlined ? color : palette.surfaceBase} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="label" color={palette.textSecondary}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

interface PadLegendCardProps {
  title: string;
  note?: string;
  entries: readonly LegendEntry[];
}

export function PadLegendCard({ title, note, entries }: PadLegendCardProps): ReactElement {
  return (
    <SideCard title={title} note={note}>
      {entries.map((entry) => (
        <LegendRow key={entry.title} {...entry} />
      ))}
    </SideCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 2 },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge + 2,
    borderWidth: 2,
  },
  texts: { flex: 1, gap: 1 },
});
