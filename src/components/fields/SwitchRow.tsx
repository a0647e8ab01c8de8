import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette } from '@/theme/tokens';

const TRACK_COLORS = { false: palette.trackIdle, true: palette.accent };

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Turning it on without `feature` in the plan opens Plans. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const requireFeature = useFeatureGate();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => requireFeature(value ? undefined : rowProps.feature, () => onChange(!value))}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={TRACK_COLORS}
            thumbColor={palette.textPrimary}
            ios_backgroundColor={palette.trackIdle}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
