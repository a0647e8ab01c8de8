import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { THEME_NAMES } from '../../../content/themeNames';
import { useAppStore } from '../../../hooks/useAppContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { palette, spacing } from '../../../theme/tokens';
import { useEditorSession } from '../editorSession';
import type { SaveFlow } from '../useSaveFlow';
import { PageTabs } from './PageTabs';

export type EditorSheetName = 'palette' | 'theme' | 'settings';

/** From this window width, every button of the top bar has room for its label at font scale 1. */
const LABELED_BAR_WIDTH = 1000;

interface EditorBarProps {
  saveFlow: SaveFlow;
  onOpenSheet: (name: EditorSheetName) => void;
}

function useHasBarLabels(): boolean {
  const { fontScale } = useWindowDimensions();
  return useLayoutSize().width >= LABELED_BAR_WIDTH * Math.max(1, fontScale);
}

function EditorTitle({ fillsBar }: { fillsBar: boolean }): ReactElement {
  const { document, hasUnsavedChanges } = useEditorSession();
  const color = hasUnsavedChanges ? palette.accentText : palette.textSecondary;
  return (
    <View style={fillsBar ? styles.fillingTitle : styles.title}>
      <AppText variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {document.controller.name}
      </AppText>
      <View style={styles.status}>
        <Icon name={hasUnsavedChanges ? 'pencil-outline' : 'check'} size={13} color={color} />
        <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {hasUnsavedChanges ? 'Draft' : 'Saved'}
        </AppText>
      </View>
    </View>
  );
}

function HistoryButtons(): ReactElement {
  const { controllerId } = useEditorSession();
  const { histories, undoEdit, redoEdit } = useAppStore('editor', (state) => state);
  const history = histories.get(controllerId);
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        isDisabled={!history?.past.length}
        onPress={() => undoEdit(controllerId)}
      />
      <IconButton
        icon="redo"
        label="Redo"
        isDisabled={!history?.future.length}
        onPress={() => redoEdit(controllerId)}
      />
    </>
  );
}

function DocumentButtons({ saveFlow, onOpenSheet }: EditorBarProps): ReactElement {
  const { layout, hasUnsavedChanges } = useEditorSession();
  const { sizeClass } = useLayoutSize();
  const ThemeButton = useHasBarLabels() ? ActionButton : IconButton;
  return (
    <>
      <ThemeButton
        icon="palette-outline"
        label={`${THEME_NAMES[layout.themeId]} theme`}
        onPress={() => onOpenSheet('theme')}
      />
      {sizeClass !== 'regular' && (
        <IconButton
          icon="cog-outline"
          label="Page settings"
          onPress={() => onOpenSheet('settings')}
        />
      )}
      <ActionButton label="Save" isDisabled={!hasUnsavedChanges} onPress={saveFlow.save} />
    </>
  );
}

export function EditorTopBar(props: EditorBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { sizeClass } = useLayoutSize();
  const hasLabels = useHasBarLabels();
  const isNarrow = sizeClass === 'compactPortrait';
  const PlayButton = sizeClass === 'regular' ? ActionButton : IconButton;
  return (
    <View style={[styles.bar, styles.topBar, sizeClass === 'regular' && styles.regularBar]}>
      <IconButton
        icon="chevron-left"
        label="Back"
        onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'))}
      />
      <EditorTitle fillsBar={isNarrow} />
      {!isNarrow && <PageTabs isCompact={!hasLabels} />}
      <HistoryButtons />
      {!isNarrow && <DocumentButtons {...props} />}
      {sizeClass !== 'regular' && (
        <IconButton icon="plus" label="Add a module" onPress={() => props.onOpenSheet('palette')} />
      )}
      <PlayButton icon="play" label="Play" variant="primary" onPress={props.saveFlow.saveAndPlay} />
    </View>
  );
}

/** What the top bar of a phone in portrait has no room for. */
export function EditorBottomBar(props: EditorBarProps): ReactElement {
  return (
    <View style={[styles.bar, styles.bottomBar]}>
      <PageTabs isCompact />
      <DocumentButtons {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderColor: palette.borderDivider,
  },
  topBar: { borderBottomWidth: 1 },
  regularBar: { minHeight: 60, gap: spacing.sm, paddingHorizontal: 12 },
  bottomBar: { minHeight: 60, borderTopWidth: 1 },
  title: { maxWidth: '20%', marginLeft: spacing.xs, marginRight: spacing.sm },
  fillingTitle: { flex: 1, marginLeft: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
