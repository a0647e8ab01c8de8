import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/notices/EmptyState';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { type DawSettings, getHostName } from '@/core/controllers/daw/dawSettings';
import { useAppContext } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { FloatingPanel } from './FloatingPanel';
import { PROBLEM_NOTICES } from './problemNotices';
import { TrackResults } from './TrackResults';

const TITLE = 'Find track';

interface FindTrackProps {
  model: DawModel;
  settings: DawSettings;
  /** The host has selected the track on `stripIndex`. */
  onSelect: (stripIndex: number) => void;
  onClose: () => void;
}

function describeScanAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / 60_000);
  if (minuteCount < 1) return 'Scanned just now';
  return minuteCount < 60
    ? `Scanned ${minuteCount} min ago`
    : `Scanned ${Math.floor(minuteCount / 60)} h ago`;
}

function FindTrackContent({ model, settings, onSelect, onClose }: FindTrackProps): ReactElement {
  const { clock } = useAppContext().services;
  const { trackFinder } = model;
  const { activity, scannedCount, list, problem } = useSyncExternalStore(
    trackFinder.onStateChange,
    trackFinder.getState
  );
  const scan = (): void => void trackFinder.scan();

  async function selectTrack(trackIndex: number): Promise<void> {
    const stripIndex = await trackFinder.selectTrack(trackIndex);
    if (stripIndex === undefined) return;
    onSelect(stripIndex);
    onClose();
  }

  if (!list) {
    const intro = {
      title: 'Jump to any track by name',
      message: `Faderloom steps through the banks of ${getHostName(settings)} once, reads the names and returns here. Your mix stays as it is.`,
    };
    return (
      <ScrollView contentContainerStyle={styles.emptyState}>
        {activity === 'scanning' ? (
          <EmptyState
            illustration={
              <ActivityIndicator aria-label="Scanning" size="large" color={palette.accent} />
            }
            title="Reading the track names"
            message={`${scannedCount > 0 ? `${scannedCount} strips so far.` : 'Going to the first bank.'} The strips don’t respond until this is done.`}
            secondaryAction={{ label: 'Cancel', onPress: trackFinder.cancel }}
          />
        ) : (
          <EmptyState
            icon={problem ? 'alert-circle-outline' : 'magnify'}
            {...(problem ? PROBLEM_NOTICES[problem] : intro)}
            action={{ label: 'Scan tracks', leavesScreen: true, onPress: scan }}
          />
        )}
      </ScrollView>
    );
  }

  const isBusy = activity !== 'idle';
  const trackCount = list.names.length;
  return (
    <>
      <TrackResults
        {...{ model, list, isBusy }}
        stripCount={settings.stripCount}
        notice={problem && <NoticeBanner tone="warning" {...PROBLEM_NOTICES[problem]} />}
        onSelect={(trackIndex) => void selectTrack(trackIndex)}
      />
      <View style={styles.footer}>
        <View style={styles.summary}>
          <AppText variant="button">
            {trackCount === 1 ? '1 track' : `${trackCount} tracks`}
          </AppText>
          <AppText variant="label" color={palette.textSecondary}>
            {isBusy ? 'Going to the track…' : describeScanAge(clock.getTimeMs() - list.scannedAtMs)}
          </AppText>
        </View>
        <ActionButton
          label="Rescan"
          icon="refresh"
          variant={problem === 'sessionChanged' ? 'primary' : 'secondary'}
          isDisabled={isBusy}
          onPress={scan}
        />
      </View>
    </>
  );
}

/** Scans the host's track names, and banks to the one that the user chooses. */
export function FindTrack(props: FindTrackProps): ReactElement {
  const { model, onClose } = props;
  const isRegular = useLayoutSize().sizeClass === 'regular';
  useEffect(() => model.trackFinder.cancel, [model]);
  const content = <FindTrackContent {...props} />;
  return isRegular ? (
    <FloatingPanel title={TITLE} onClose={onClose}>
      {content}
    </FloatingPanel>
  ) : (
    <ModalSheet isVisible title={TITLE} placement="side" isScrollable={false} onClose={onClose}>
      {content}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, gap: 2 },
});
