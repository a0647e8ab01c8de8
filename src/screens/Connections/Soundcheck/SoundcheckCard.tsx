import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyphName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { type DeviceCheck, describeSoundcheck } from '@/core/runtime/soundcheck/soundcheck';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette, radii, spacing } from '@/theme/tokens';
import { MissingDevice } from './MissingDevice';
import { type CheckedDevice, useSoundcheck } from './useSoundcheck';

const OUTCOME_APPEARANCES: Record<DeviceCheck['outcome'], { icon: IconGlyphName; hue: string }> = {
  answered: { icon: 'check-circle', hue: palette.statusConnected },
  present: { icon: 'check-circle-outline', hue: palette.statusConnected },
  silent: { icon: 'help-circle-outline', hue: palette.statusWaiting },
  missing: { icon: 'alert-circle', hue: palette.statusLost },
};

function Verdict({ devices }: { devices: readonly CheckedDevice[] }): ReactElement {
  const text = describeSoundcheck(devices);
  useAnnouncement(text);
  return (
    <View style={styles.verdict}>
      <AppText variant="titleSmall">{text}</AppText>
      <View style={styles.segments}>
        {devices.map(({ destination, outcome }) => (
          <View
            key={destination.id}
            style={[styles.segment, { backgroundColor: OUTCOME_APPEARANCES[outcome].hue }]}
          />
        ))}
      </View>
    </View>
  );
}

function PresentDevice({ device, index }: { device: CheckedDevice; index: number }): ReactElement {
  const { destination, outcome, detail, note, roundTripMs } = device;
  const { icon, hue } = OUTCOME_APPEARANCES[outcome];
  return (
    <ListRow
      title={getDestinationName(destination)}
      subtitle={detail}
      hasDivider={index > 0}
      leading={<Icon name={icon} color={hue} />}
      trailing={
        <View style={styles.result}>
          {roundTripMs !== undefined && (
            <AppText variant="valueSmall" color={hue}>
              {roundTripMs < 1 ? '<1' : Math.round(roundTripMs)} ms
            </AppText>
          )}
          <AppText variant="label" color={palette.textTertiary} style={styles.note}>
            {roundTripMs === undefined ? note : 'round trip'}
          </AppText>
        </View>
      }
    />
  );
}

function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function SoundcheckCard({ controller }: { controller: Controller }): ReactElement {
  const requireFeature = useFeatureGate();
  const { isRunning, report, startCheck } = useSoundcheck(controller);
  const devices = report?.devices ?? [];
  const presentDevices = devices.filter(({ outcome }) => outcome !== 'missing');
  const missingDevices = devices.filter(({ outcome }) => outcome === 'missing');
  const idleLabel = report ? 'Check again' : 'Check every device';

  return (
    <OutlinedCard
      title="Soundcheck"
      icon="clipboard-check-outline"
      accessory={
        report && (
          <AppText variant="label" color={palette.textTertiary}>
            {formatTime(report.timestamp)}
          </AppText>
        )
      }
    >
      <View style={styles.body}>
        {report ? (
          <Verdict devices={devices} />
        ) : (
          <AppText color={palette.textSecondary}>
            Before the show, see that every device is plugged in and answers. It makes no sound.
          </AppText>
        )}
        {presentDevices.length > 0 && (
          <View>
            {presentDevices.map((device, index) => (
              <PresentDevice key={device.destination.id} device={device} index={index} />
            ))}
          </View>
        )}
        {devices.some(({ outcome }) => outcome === 'silent') && (
          <AppText variant="label" color={palette.textTertiary}>
            Some instruments never answer. Send one a test note to be sure.
          </AppText>
        )}
        {missingDevices.map((device) => (
          <MissingDevice key={device.destination.id} controller={controller} device={device} />
        ))}
        <ActionButton
          label={isRunning ? 'Checking…' : idleLabel}
          icon={report ? 'refresh' : 'play'}
          variant="tonal"
          feature="soundcheck"
          isBusy={isRunning}
          onPress={() => requireFeature('soundcheck', startCheck)}
        />
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12 },
  verdict: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: palette.surfaceSunken,
  },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: 4 },
  result: { alignItems: 'flex-end', gap: 2, maxWidth: '40%' },
  note: { textAlign: 'right' },
});
