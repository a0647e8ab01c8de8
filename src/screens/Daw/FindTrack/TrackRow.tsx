import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SpringPressable } from '@/components/common/SpringPressable';
import { mixColors } from '@/core/common/color';
import { getDefaultStripColor } from '@/core/controllers/daw/indicators';
import type { TrackMatch } from '@/core/controllers/daw/tracks/searchTracks';
import { palette, radii, spacing } from '@/theme/tokens';

interface TrackRowProps {
  match: TrackMatch;
  stripCount: number;
  /** The first strip's track index, while it is known. */
  offset: number | undefined;
  /** False when the list may start anywhere in the project. */
  hasNumber: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function TrackRow({
  match,
  stripCount,
  offset,
  hasNumber,
  isDisabled,
  onPress,
}: TrackRowProps): ReactElement {
  const { trackIndex, name, range: [start, end] = [0, 0] } = match;
  const shownIndex = trackIndex - (hasNumber ? (offset ?? Infinity) : 0);
  const isShown = shownIndex >= 0 && shownIndex < stripCount;
  const stripIndex = isShown ? shownIndex : trackIndex % stripCount;
  const hue = getDefaultStripColor(stripIndex);
  const bankIndex = Math.floor(trackIndex / stripCount);
  const position = isShown
    ? `Strip ${stripIndex + 1}`
    : `Bank ${bankIndex + 1} · strip ${stripIndex + 1}`;
  return (
    <SpringPressable
      aria-label={hasNumber ? `${name}, track ${trackIndex + 1}` : name}
      isDisabled={isDisabled}
      style={styles.row}
      onPress={onPress}
    >
      <View style={[styles.number, { backgroundColor: mixColors(palette.surfaceCard, hue, 0.2) }]}>
        <AppText variant="button" color={mixColors(hue, palette.textPrimary, 0.5)}>
          {hasNumber ? trackIndex + 1 : '–'}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="button">
          {name.slice(0, start)}
          <AppText variant="button" color={palette.accentText}>
            {name.slice(start, end)}
          </AppText>
          {name.slice(end)}
        </AppText>
        <AppText variant="label" color={palette.textSecondary}>
          {position}
        </AppText>
      </View>
      <View style={styles.bank}>
        {isShown && (
          <AppText variant="label" color={palette.statusConnected}>
            On the strips
          </AppText>
        )}
        <View style={styles.bankMap}>
          {Array.from({ length: stripCount }, (_, index) => (
            <View
              key={index}
              style={[styles.strip, index === stripIndex && { backgroundColor: hue }]}
            />
          ))}
        </View>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.borderDivider,
  },
  number: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2 },
  bank: { alignItems: 'flex-end', gap: spacing.xs },
  bankMap: { flexDirection: 'row', gap: 2 },
  strip: { width: 5, height: 14, borderRadius: 1.5, backgroundColor: palette.borderDefault },
});
