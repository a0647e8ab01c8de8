import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { ControllerLoader } from '@/components/ControllerLoader';
import { SelectField } from '@/components/fields/SelectField';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/notices/EmptyState';
import { formatCount } from '@/core/common/formatCount';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetList } from '@/core/document/setListSchema';
import { useAttachedView } from '@/hooks/useAttachedView';
import { useFeatureGate } from '@/hooks/useFeature';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useSetListReadout } from '@/hooks/controller/useSetListReadout';
import type { StackScreenProps } from '@/routes/routes';
import { palette, radii, spacing } from '@/theme/tokens';
import { type SetListDialog, SetListDialogs } from './SetListDialogs';
import { SetListSongs } from './SetListSongs';

export function SetListsScreen({ route }: StackScreenProps<'SetLists'>): ReactElement {
  return (
    <ControllerLoader controllerId={route.params.controllerId}>
      {({ document, runtime: { model } }) =>
        model.type === 'modular' && <SetLists document={document} model={model} />
      }
    </ControllerLoader>
  );
}

function SetLists({
  document,
  model,
}: {
  document: ControllerDocument;
  model: ModularModel;
}): ReactElement {
  const { controller, setLists = [] } = document;
  useAttachedView(controller.id);
  const requireFeature = useFeatureGate();
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  const { songNumber } = useSetListReadout(model.songs);
  const playedId = model.songs.getSetList()?.id;
  // Looking at a set list does not leave the one that is being played.
  const [shownId, setShownId] = useState(playedId);
  const [dialog, setDialog] = useState<SetListDialog>();
  const setList = setLists.find(({ id }) => id === shownId) ?? setLists[0];
  const isPlayed = setList?.id === playedId;

  const describeSetList = ({ id, songs }: SetList): string =>
    formatCount(songs.length, 'song') + (id === playedId ? ' · On stage' : '');

  const picker = isNarrow ? (
    <SelectField
      label="Set list"
      options={setLists.map((other) => ({
        value: other.id,
        label: other.name,
        description: describeSetList(other),
      }))}
      value={setList?.id}
      onChange={setShownId}
    />
  ) : (
    <ScrollView>
      {setLists.map((other) => (
        <ListRow
          key={other.id}
          title={other.name}
          subtitle={describeSetList(other)}
          icon={other.id === playedId ? 'playlist-play' : 'playlist-music-outline'}
          titleColor={other === setList ? palette.accentText : undefined}
          subtitleColor={palette.textSecondary}
          aria-selected={other === setList}
          trailing={null}
          style={[styles.row, other === setList && styles.shownRow]}
          onPress={() => setShownId(other.id)}
        />
      ))}
    </ScrollView>
  );

  return (
    <ScreenFrame
      title="Set lists"
      subtitle={controller.name}
      hasBackButton
      isScrollable={!setList}
      actions={
        setList && (
          <IconButton
            icon="dots-vertical"
            label="Set list options"
            onPress={() => setDialog('menu')}
          />
        )
      }
    >
      {setList ? (
        <View style={[styles.body, !isNarrow && styles.columns]}>
          <View style={[styles.picker, !isNarrow && styles.sidebar]}>
            <ChromeTextScale>
              {picker}
              {(!isPlayed || songNumber > 0) && (
                <ActionButton
                  label={isPlayed ? 'Back to the start' : 'Use on stage'}
                  icon={isPlayed ? 'restart' : 'playlist-play'}
                  variant="tonal"
                  onPress={() => model.songs.startSetList(setList.id)}
                />
              )}
            </ChromeTextScale>
          </View>
          <View style={styles.songs}>
            <SetListSongs
              {...{ document, model, setList }}
              currentIndex={isPlayed ? songNumber - 1 : -1}
            />
          </View>
        </View>
      ) : (
        <EmptyState
          icon="playlist-music-outline"
          title="Plan your show"
          message="Each song of a set list can recall a preset, show a page, set the tempo and send more. One tap or a pedal moves to the next."
          action={{
            label: 'New set list',
            onPress: () => requireFeature('setLists', () => setDialog('create')),
          }}
        />
      )}
      <SetListDialogs
        {...{ document, setList, dialog }}
        onChange={setDialog}
        onAdded={setShownId}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12, paddingBottom: 12 },
  columns: { flexDirection: 'row', gap: spacing.md },
  picker: { gap: spacing.sm },
  sidebar: { width: '28%' },
  songs: { flex: 1, gap: 12 },
  row: { paddingHorizontal: 12, borderRadius: radii.button },
  shownRow: { backgroundColor: palette.accentSurface },
});
