import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon, type IconGlyphName } from '../../components/common/Icon';
import { mixColors } from '../../core/common/color';
import { palette, radii } from '../../theme/tokens';
import { SideCard } from './SideCard';

interface LegendEntry {
  title: string;
  detail: string;
  color: string;
  icon?: IconGlyphName;
  isOutlined?: boolean;
}

const { statusConnected: green, stateRecord: red, stateMute: cyan, stateSolo: yellow } = palette;

const CLIP_ENTRIES: readonly LegendEntry[] = [
  { title: 'Clip', detail: 'Tap to launch', color: mixColors(palette.surfaceCard, cyan, 0.7) },
  {
    title: 'Queued',
    detail: 'Flashes until it starts',
    color: green,
    icon: 'play-outline',
    isOutlined: true,
  },
  { title: 'Playing', detail: 'Pulses with the tempo', color: green, icon: 'play' },
  { title: 'Recording', detail: 'Tap to play it back', color: red, icon: 'record' },
];

const MIXER_ENTRIES: readonly LegendEntry[] = [
  {
    title: 'Volume and sends',
    detail: 'Drag; slide sideways for fine steps',
    color: green,
    icon: 'tune-vertical',
  },
  { title: 'Pan', detail: 'Double-tap to center', color: cyan, icon: 'pan-horizontal' },
  {
    title: 'Stop, Mute, Solo and Arm',
    detail: 'Tap a track’s pad in the lit row',
    color: yellow,
    icon: 'toggle-switch-outline',
  },
  {
    title: 'Clips still launch',
    detail: 'From the other rows of pads',
    color: palette.textSecondary,
    icon: 'play',
  },
];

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

export function PadLegendCard({ isMixer }: { isMixer: boolean }): ReactElement {
  return (
    <SideCard title={isMixer ? 'Mixer' : 'Pad colors'}>
      {(isMixer ? MIXER_ENTRIES : CLIP_ENTRIES).map((entry) => (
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
