import { type ReactElement, useCallback, useMemo } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BUTTON_VARIANTS } from '@/components/common/buttonVariants';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { ConnectionButton } from '@/components/surfaceFrame/ConnectionButton';
import { SurfaceSafeArea } from '@/components/surfaceFrame/SurfaceSafeArea';
import { ToolbarButton } from '@/components/surfaceFrame/ToolbarButton';
import { useAppRequests } from '@/components/surfaceFrame/useAppRequests';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import type { SongPlayer } from '@/core/controllers/modular/songs/songPlayer';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { listSongProblems } from '@/core/document/songs';
import type { SetListReadout } from '@/core/surface/visuals';
import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useSetListReadout } from '@/hooks/controller/useSetListReadout';
import { palette, radii, spacing } from '@/theme/tokens';
import { BeatLamps } from './BeatLamps';
import { NextCard, NowCard } from './SongCards';
import { StageSongList } from './StageSongList';

const SIZES = {
  regular: { detailSize: 32, nextHeight: 150, buttonHeight: 150 },
  compactPortrait: { detailSize: 18, nextHeight: 80, buttonHeight: 84 },
  compactLandscape: { detailSize: 16, nextHeight: 72, buttonHeight: 72 },
};
/** A lower portrait window gives the room of the song list to the current song. */
const MIN_LIST_WINDOW_HEIGHT = 700;

function StageHeader(props: { readout: SetListReadout; onClose: () => void }): ReactElement {
  const { setListName, songNumber, songCount } = props.readout;
  const { isLocked, setLocked, panic } = useSurfacePane();
  const isWide = useLayoutSize().width >= 700;
  return (
    <View style={styles.header}>
      <ToolbarButton icon="close" label="Close stage view" onPress={props.onClose} />
      <View style={[styles.titles, isWide && styles.wideTitles]}>
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.shrinking}>
          {setListName}
        </AppText>
        <AppText variant={isWide ? 'valueLarge' : 'valueSmall'} color={palette.accentText}>
          {`${songNumber || '–'} / ${songCount}`}
        </AppText>
      </View>
      <ConnectionButton showsText={isWide} />
      <ToolbarButton
        icon="alert-octagon-outline"
        label="Panic"
        showsLabel={isWide}
        onPress={panic}
      />
      <ToolbarButton
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        label={isLocked ? 'Unlock' : 'Performance lock'}
        isSelected={isLocked}
        onPress={() => setLocked(!isLocked)}
      />
    </View>
  );
}

interface StepButtonProps {
  songs: SongPlayer;
  direction: 1 | -1;
  isDisabled: boolean;
}

function StepButton({ songs, direction, isDisabled }: StepButtonProps): ReactElement {
  const isNext = direction === 1;
  const { container, contentColor } = BUTTON_VARIANTS[isNext && !isDisabled ? 'primary' : 'tonal'];
  return (
    <SpringPressable
      aria-label={isNext ? 'Next song' : 'Previous song'}
      isDisabled={isDisabled}
      style={[styles.stepButton, container, { flex: isNext ? 3 : 2 }]}
      onPress={() => songs.stepSong(direction)}
    >
      <Icon
        name={isNext ? 'skip-next' : 'skip-previous'}
        size={isNext ? 32 : 22}
        color={contentColor}
      />
      <AppText variant={isNext ? 'titleMedium' : 'button'} color={contentColor}>
        {isNext ? 'Next' : 'Previous'}
      </AppText>
    </SpringPressable>
  );
}

interface StageViewProps {
  document: ControllerDocument;
  model: ModularModel;
  onClose: () => void;
}

/** Now and Next in the largest type that fits. It replaces the controls of a surface's pane. */
export function StageView({ document, model, onClose }: StageViewProps): ReactElement {
  const { songs } = model;
  const tempoModule = useMemo(
    () =>
      document.pages.flatMap(({ modules }) => modules).find((module) => module.kind === 'tempo'),
    [document.pages]
  );
  const readout = useSetListReadout(songs);
  const { width, height, sizeClass } = useLayoutSize();
  const { detailSize, nextHeight, buttonHeight } = SIZES[sizeClass];
  const isLandscape = width > height && width >= 560;

  useAppRequests();
  useActiveEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose])
  );

  const cards = (
    <>
      <NowCard
        readout={readout}
        detailSize={detailSize}
        beatLamps={
          tempoModule && <BeatLamps model={model} module={tempoModule} size={detailSize * 0.7} />
        }
        onResend={songs.needsResend() ? () => songs.resendSong() : undefined}
      />
      <NextCard next={readout.next} height={nextHeight} />
    </>
  );
  const controls = (
    <>
      {(isLandscape || height >= MIN_LIST_WINDOW_HEIGHT) && (
        <StageSongList
          songs={songs.getSetList()?.songs ?? []}
          currentIndex={readout.songNumber - 1}
          hasProblem={(song) => listSongProblems(document, song).length > 0}
          onSelect={({ id }) => songs.selectSong(id)}
        />
      )}
      <View style={[styles.row, { height: buttonHeight }]}>
        <StepButton songs={songs} direction={-1} isDisabled={!readout.canStepBack} />
        <StepButton songs={songs} direction={1} isDisabled={!readout.canStepForward} />
      </View>
    </>
  );

  return (
    <SurfaceSafeArea>
      <ChromeTextScale>
        <View style={[styles.column, styles.margins]}>
          <StageHeader readout={readout} onClose={onClose} />
          {isLandscape ? (
            <View style={[styles.column, styles.row]}>
              <View style={[styles.column, styles.mainColumn]}>{cards}</View>
              <View style={styles.column}>{controls}</View>
            </View>
          ) : (
            <>
              {cards}
              {controls}
            </>
          )}
        </View>
      </ChromeTextScale>
    </SurfaceSafeArea>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: 12, paddingVertical: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  mainColumn: { flex: 2 },
  row: { flexDirection: 'row', gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1, marginLeft: 6 },
  wideTitles: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shrinking: { flexShrink: 1 },
  stepButton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    borderRadius: radii.card,
  },
});
