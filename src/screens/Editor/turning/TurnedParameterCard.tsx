import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/fields/TextField';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import { normalizeValue } from '@/core/common/math';
import {
  describeParameter,
  findParameterAdvice,
  getDefaultLabel,
} from '@/core/editor/turning/describeParameter';
import type { TurnedParameter } from '@/core/editor/learn/TurnedParameter';
import { fontFamilies, palette, radii, spacing } from '@/theme/tokens';

interface TurnedParameterCardProps {
  parameter: TurnedParameter;
  /** Counted from 1. */
  ordinal: number;
  label: string;
  isActive: boolean;
  onRename: (id: number, label: string) => void;
  onRemove: (id: number) => void;
}

export const TurnedParameterCard = memo(function TurnedParameterCard({
  parameter,
  ordinal,
  label,
  isActive,
  onRename,
  onRemove,
}: TurnedParameterCardProps): ReactElement {
  const { id, message, range } = parameter;
  const { value = 0, sysexHex } = message;
  const advice = findParameterAdvice(parameter);
  const hasRange = range.max > range.min;
  const share = hasRange ? normalizeValue(value, range.min, range.max) : 0;
  return (
    <View style={[styles.card, isActive && styles.activeCard]}>
      <View style={styles.row}>
        <TextField
          label={`Name of control ${ordinal}`}
          placeholder={getDefaultLabel(parameter)}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
          value={label}
          style={styles.nameField}
          onChange={(text) => onRename(id, text)}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Remove control ${ordinal}`}
          variant="plain"
          isDestructive
          onPress={() => onRemove(id)}
        />
      </View>
      <View style={styles.row}>
        <AppText
          variant="button"
          color={isActive ? palette.accent : undefined}
          style={styles.value}
        >
          {value}
        </AppText>
        <View style={styles.track}>
          <View
            style={[styles.fill, isActive && styles.activeFill, { width: `${share * 100}%` }]}
          />
        </View>
        {hasRange && (
          <AppText color={palette.textSecondary}>{`${range.min} to ${range.max}`}</AppText>
        )}
      </View>
      <AppText color={palette.textSecondary} style={styles.detail}>
        {describeParameter(parameter)}
      </AppText>
      {sysexHex !== undefined && (
        <AppText color={palette.textSecondary} style={styles.bytes}>
          {sysexHex}
        </AppText>
      )}
      {advice !== undefined && <AppText style={styles.detail}>{advice}</AppText>}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.borderDivider,
  },
  activeCard: { borderColor: palette.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  nameField: { flex: 1 },
  value: { minWidth: 48 },
  track: { flex: 1, height: 6, borderRadius: 3, backgroundColor: palette.borderDivider },
  fill: { height: 6, borderRadius: 3, backgroundColor: palette.textSecondary },
  activeFill: { backgroundColor: palette.accent },
  detail: { fontSize: 13, lineHeight: 18 },
  bytes: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 17 },
});
