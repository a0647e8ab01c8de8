import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { DraggableList } from '@/components/common/DraggableList';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { EmptyState } from '@/components/notices/EmptyState';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetList, SetListSong } from '@/core/document/setListSchema';
import { findSongLimitProblem, moveSong } from '@/core/editor/setLists/setListEdits';
import { useFeatureGate } from '@/hooks/useFeature';
import { useToast } from '@/hooks/useToast';
import { palette, radii, spacing } from '@/theme/tokens';
import { PasteTitlesSheet } from './PasteTitlesSheet';
import { SongRow } from './SongRow';
import { SongSheet } from './SongSheet';
import { useDocumentEdit } from './useDocumentEdit';

interface SetListSongsProps {
  document: ControllerDocument;
  model: ModularModel;
  setList: SetList;
  /** -1 when the current song is not in `setList`. */
  currentIndex: number;
}

type SongsSheet = { kind: 'paste' } | { kind: 'song'; song?: SetListSong };

/** The songs of one set list in their order, and the ways to add more. */
export function SetListSongs(props: SetListSongsProps): ReactElement {
  const { document, model, setList, currentIndex } = props;
  const applyEdit = useDocumentEdit(document.controller.id);
  const requireFeature = useFeatureGate();
  const showToast = useToast();
  const [sheet, setSheet] = useState<SongsSheet>();
  const closeSheet = (): void => setSheet(undefined);

  function openSheet(nextSheet: SongsSheet): void {
    requireFeature('setLists', () => setSheet(nextSheet));
  }

  function openAddingSheet(kind: SongsSheet['kind']): void {
    const problem = findSongLimitProblem(setList, 1);
    if (problem) showToast(problem, { tone: 'error' });
    else openSheet({ kind });
  }

  return (
    <ChromeTextScale>
      <View style={styles.card}>
        {setList.songs.length === 0 ? (
          <ScrollView contentContainerStyle={styles.emptyContent}>
            <EmptyState
              icon="music-note-plus"
              title="No songs yet"
              message="Paste tonight’s titles, or add the songs one by one."
            />
          </ScrollView>
        ) : (
          <DraggableList
            key={setList.id}
            items={setList.songs}
            getKey={({ id }) => id}
            getName={({ name }) => name}
            onMove={({ id }, index) =>
              requireFeature('setLists', () => applyEdit(moveSong(setList.id, id, index)))
            }
            renderItem={(song, { index }) => (
              <SongRow
                {...{ document, song, index }}
                isCurrent={index === currentIndex}
                onEdit={() => openSheet({ kind: 'song', song })}
                onPlay={() => model.songs.selectSong(song.id)}
              />
            )}
          />
        )}
      </View>
      <View style={styles.buttons}>
        <ActionButton
          label="Paste titles"
          icon="content-paste"
          feature="setLists"
          style={styles.button}
          onPress={() => openAddingSheet('paste')}
        />
        <ActionButton
          label="Add song"
          icon="plus"
          variant="primary"
          feature="setLists"
          style={styles.button}
          onPress={() => openAddingSheet('song')}
        />
      </View>
      {sheet?.kind === 'paste' && (
        <PasteTitlesSheet {...{ document, setList }} onClose={closeSheet} />
      )}
      {sheet?.kind === 'song' && (
        <SongSheet
          {...{ document, model }}
          setListId={setList.id}
          song={sheet.song}
          onClose={closeSheet}
        />
      )}
    </ChromeTextScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  emptyContent: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
