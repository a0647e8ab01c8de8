import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardColumns } from '@/components/layout/CardColumns';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { AppSettings } from '@/stores/settingsStore';
import { palette, spacing } from '@/theme/tokens';
import { AboutCard } from './AboutCard';
import { BackupCard } from './BackupCard';
import { DefaultThemePicker } from './DefaultThemePicker';

const MIDDLE_C_OPTIONS: ChoiceOption<AppSettings['middleC']>[] = [
  { value: 'C3', label: 'C3' },
  { value: 'C4', label: 'C4' },
];

export function SettingsScreen(): ReactElement {
  const isRegular = useLayoutSize().sizeClass === 'regular';
  return (
    <ScreenFrame
      title="Settings"
      subtitle={isRegular ? 'Preferences and backups for this device' : undefined}
    >
      <CardColumns
        start={
          <OutlinedCard title="Default theme" icon="palette-outline">
            <DefaultThemePicker />
            <AppText variant="label" color={palette.textTertiary} style={styles.themeHint}>
              For new blank, DAW and grid controllers.
            </AppText>
          </OutlinedCard>
        }
        end={
          <>
            <PlayingCard />
            <BackupCard style={styles.listCard} />
            <AboutCard />
          </>
        }
      />
    </ScreenFrame>
  );
}

function PlayingCard(): ReactElement {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  return (
    <OutlinedCard title="Playing" icon="gesture-tap" style={styles.listCard}>
      <SwitchRow
        title="Haptics"
        subtitle="A light tap when you press buttons and pads"
        hasDivider
        value={settings.hasHaptics}
        onChange={(hasHaptics) => updateSettings({ hasHaptics })}
      />
      <SwitchRow
        title="Keep the display on"
        subtitle="While a controller is open"
        hasDivider
        value={settings.staysAwake}
        onChange={(staysAwake) => updateSettings({ staysAwake })}
      />
      <SwitchRow
        title="Accessibility labels on surfaces"
        subtitle="For Voice Control and Switch Control. Always on with a screen reader"
        hasDivider
        value={settings.labelsSurfaces}
        onChange={(labelsSurfaces) => updateSettings({ labelsSurfaces })}
      />
      <ListRow
        title="Middle C"
        subtitle="The name of note 60. What is sent stays the same"
        hasDivider
        trailing={
          <SegmentedControl
            label="Middle C"
            options={MIDDLE_C_OPTIONS}
            value={settings.middleC}
            style={styles.middleC}
            onChange={(middleC) => updateSettings({ middleC })}
          />
        }
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  listCard: { paddingBottom: spacing.xs },
  themeHint: { marginTop: 12 },
  middleC: { minWidth: 112 },
});
