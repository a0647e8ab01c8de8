import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { mixColors } from '@/core/common/color';
import type { GridSnapshot } from '@/core/controllers/grid/gridModel';
import { palette, radii } from '@/theme/tokens';
import { getLegend, type LegendEntry } from './legendEntries';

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

interface PadLegendSheetProps {
  isVisible: boolean;
  snapshot: GridSnapshot;
  onClose: () => void;
}

/** Explains the layout that the pads show. */
export function PadLegendSheet({ snapshot, ...sheet }: PadLegendSheetProps): ReactElement {
  const { name, entries } = getLegend(snapshot);
  return (
    <ModalSheet {...sheet} title="What the pads mean" subtitle={name} maxWidth={400}>
      {entries.map((entry) => (
        <LegendRow key={entry.title} {...entry} />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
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
