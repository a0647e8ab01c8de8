import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SwitchRow } from '@/components/fields/SwitchRow';
import type { ArticulationBank } from '@/core/importers/articulations/articulation';
import type { ImportOptions } from '@/core/importers/importSource';
import { palette, spacing } from '@/theme/tokens';

const TARGET_TEXTS = {
  Cubase: {
    remoteLabel: 'Remote keys',
    remote:
      'Plays the keys that Cubase listens for. Keep the map on the track: Cubase sends each slot’s output.',
    direct: 'Sends each slot’s output itself, straight to the instrument. The track needs no map.',
  },
  Reaticulate: {
    remoteLabel: 'Programs',
    remote:
      'Sends the Program Change that Reaticulate listens for. Keep the bank on the track: Reaticulate sends the output.',
    direct:
      'Sends each articulation’s output itself, straight to the instrument. The track needs no Reaticulate.',
  },
  mixed: {
    remoteLabel: 'Remote keys',
    remote: 'Sends what Cubase or Reaticulate listens for. Keep each map or bank on its track.',
    direct: 'Sends each articulation’s output itself, straight to the instrument.',
  },
};

function getTargetTexts(banks: readonly ArticulationBank[]): (typeof TARGET_TEXTS)['mixed'] {
  const [host, otherHost] = new Set(banks.flatMap((bank) => bank.host ?? []));
  return TARGET_TEXTS[host && !otherHost ? host : 'mixed'];
}

interface OptionsCardProps {
  options: ImportOptions;
  /** Of an articulation file. */
  banks?: readonly ArticulationBank[];
  /** False when the full version needs no expansion either. */
  offersEssential: boolean;
  onChange: (options: ImportOptions) => void;
  /** Rows above the switches. */
  children?: ReactNode;
}

/** Shows the options that are present in `options`, and nothing when there are none. */
export function OptionsCard({
  options,
  banks = [],
  offersEssential,
  onChange,
  children,
}: OptionsCardProps): ReactElement | null {
  const { keyswitchTarget, isEssential, prefersNrpn, shortNrpnByte, keepsDefaultMidi } = options;
  const changeOptions = (changes: ImportOptions): void => onChange({ ...options, ...changes });
  const targetTexts = getTargetTexts(banks);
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
            options={[
              { value: 'remote', label: targetTexts.remoteLabel },
              { value: 'direct', label: 'Direct output' },
            ]}
            value={keyswitchTarget}
            onChange={(value) => changeOptions({ keyswitchTarget: value })}
          />
          <AppText color={palette.textSecondary}>{targetTexts[keyswitchTarget]}</AppText>
        </View>
      )}
      {children}
      {switches.map((row) => (
        <SwitchRow key={row.title} {...row} hasDivider />
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ target: { gap: spacing.sm, marginBottom: spacing.sm } });
