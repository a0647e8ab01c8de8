import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { SpringPressable } from '@/components/common/SpringPressable';
import { StatusDot } from '@/components/common/StatusDot';
import { mixColors } from '@/core/common/color';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import { getPortReference } from '@/core/runtime/destinationPorts';
import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, radii, spacing } from '@/theme/tokens';
import { PROTOCOL_APPEARANCES } from './deviceAppearance';
import type { DeviceSummary } from './useDeviceSummaries';

const NO_VALUE = 'None';
const MIN_FACT_WIDTH = 70;

interface DeviceTileProps {
  summary: DeviceSummary;
  isDefault: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function listFacts(destination: Destination): [label: string, value: string][] {
  if (destination.protocol === 'osc') {
    return [
      ['Host', destination.oscHost ?? NO_VALUE],
      ['Port', `${destination.oscPort ?? NO_VALUE}`],
    ];
  }
  return [
    ['In', getPortReference(destination, 'midiIn')?.name ?? NO_VALUE],
    ['Out', getPortReference(destination, 'midiOut')?.name ?? NO_VALUE],
    ['Channel', `${destination.baseChannel}`],
  ];
}

export function DeviceTile({
  summary,
  isDefault,
  isSelected,
  onPress,
}: DeviceTileProps): ReactElement {
  const { destination, status, text } = summary;
  const name = getDestinationName(destination);
  const appearance = PROTOCOL_APPEARANCES[destination.protocol];
  const facts = listFacts(destination);
  const wideFactStyle = [styles.wideFact, { flexBasis: MIN_FACT_WIDTH * useFontScale() }];
  return (
    <SpringPressable
      aria-label={`${name}: ${text}`}
      accessibilityHint={facts.map((fact) => fact.join(' ')).join(', ')}
      aria-selected={isSelected}
      pressedScale={0.99}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <View style={styles.header}>
        <IconTile icon={appearance.icon} hue={appearance.hue} />
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="label" color={palette.textSecondary}>
            {isDefault ? `${appearance.name} · default` : appearance.name}
          </AppText>
        </View>
        <View style={styles.status}>
          <StatusDot status={status} />
          <AppText
            variant="label"
            color={status === 'lost' ? palette.textError : palette.textSecondary}
          >
            {text}
          </AppText>
        </View>
      </View>
      <View style={styles.facts}>
        {facts.map(([label, value], index) => (
          <View key={label} style={index < facts.length - 1 ? wideFactStyle : styles.lastFact}>
            <AppText variant="label" color={palette.textTertiary}>
              {label}
            </AppText>
            <AppText variant="button" numberOfLines={1}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: 12,
    gap: 10,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceRaised,
  },
  selectedTile: {
    borderColor: palette.accent,
    backgroundColor: mixColors(palette.surfaceCard, palette.accent, 0.08),
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: spacing.xs,
  },
  names: { flexGrow: 1, flexBasis: 110 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.borderDefault,
  },
  wideFact: { flexGrow: 1, gap: 2 },
  lastFact: { minWidth: 56, gap: 2 },
});
