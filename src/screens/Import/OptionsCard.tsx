import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SwitchRow } from '@/components/fields/SwitchRow';
import type { ImportOptions } from '@/core/importers/importSource';
import { palette, spacing } from '@/theme/tokens';

const KEYSWITCH_TARGETS = [
  { value: 'remote', label: 'Remote keys' },
  { value: 'direct', label: 'Direct output' },
] as const;

const TARGET_EXPLANATIONS = {
  remote:
    'Plays the keys that Cubase listens for. Keep the map on the track: Cubase sends each slot’s output.',
  direct: 'Sends each slot’s output itself, straight to the instrument. The track needs no map.',
};

interface OptionsCardProps {
  options: ImportOptions;
  /** False when the full version needs no expansion either. */
  offersEssential: boolean;
  onChange: (options: ImportOptions) => void;
  /** Rows above the switches. */
  children?: ReactNode;
}

/** Shows the options that are present in `options`, and nothing when there are none. */
export function OptionsCard({
  options,
  offersEssential,
  onChange,
  children,
}: OptionsCardProps): ReactElement | null {
  const { keyswitchTarget, isEssential, prefersNrpn, shortNrpnByte, keepsDefaultMidi } = options;
  const changeOptions = (changes: ImportOptions): void => onChange({ ...options, ...changes });
  const switches = [
    offersEssential &&
      isEssential !== undefined && {
        title: 'Essential version',
        subtitle: 'One page of plain MIDI controls that every plan can edit',
        value: isEssential,
        onChange: (value: boolean) => changeOptions({ isEssential: value }),
      },
    !isEssential &&
      prefersNrpn !== undefined && {
        title: 'Prefer NRPN',
        subtitle: 'Where a parameter has both. Set the synthesizer to receive NRPN.',
        value: prefersNrpn,
        onChange: (value: boolean) => changeOptions({ prefersNrpn: value }),
      },
    !isEssential &&
      shortNrpnByte !== undefined && {
        title: 'Small NRPN values in CC 38',
        subtitle: 'Otherwise in CC 6. The chart does not say which; the synthesizer’s manual does.',
        value: shortNrpnByte === 'lsb',
        onChange: (value: boolean) => changeOptions({ shortNrpnByte: value ? 'lsb' : 'msb' }),
      },
    keepsDefaultMidi !== undefined && {
      title: 'Keep TouchOSC’s default CCs',
      subtitle: 'Every new control gets one. Layouts made for OSC often leave them on by accident.',
      value: keepsDefaultMidi,
      onChange: (value: boolean) => changeOptions({ keepsDefaultMidi: value }),
    },
  ].filter((row) => row !== false);
  if (switches.length === 0 && !keyswitchTarget && !children) return null;

  return (
    <OutlinedCard title="Options" icon="tune-variant">
      {keyswitchTarget && (
        <View style={styles.target}>
          <SegmentedControl
            label="What the keys send"
            options={KEYSWITCH_TARGETS}
            value={keyswitchTarget}
            onChange={(value) => changeOptions({ keyswitchTarget: value })}
          />
          <AppText color={palette.textSecondary}>{TARGET_EXPLANATIONS[keyswitchTarget]}</AppText>
        </View>
      )}
      {children}
      {switches.map((row) => (
        <SwitchRow key={row.title} {...row} hasDivider />
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ target: { gap: spacing.sm } });
