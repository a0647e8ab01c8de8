import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { THEME_NAMES } from '@/content/themeNames';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useHasPendingInput } from '@/hooks/usePendingInput';
import { palette, spacing } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { NO_SELECTION } from '../workspaceStore';
import { useIsNarrowWindow } from '../useIsNarrowWindow';
import type { SaveFlow } from '../useSaveFlow';
import { EditorTitle } from './EditorTitle';
import { RedoButton, UndoButton } from './HistoryButtons';
import { PageTabs } from './PageTabs';

export type EditorSheetName = 'palette' | 'theme' | 'settings';

/** From this window width, every button of the top bar has room for its label at font scale 1. */
const LABELED_BAR_WIDTH = 1000;

interface EditorBarProps {
  saveFlow: SaveFlow;
  onOpenSheet: (name: EditorSheetName) => void;
}

function useHasBarLabels(): boolean {
  return useLayoutSize().width >= LABELED_BAR_WIDTH * useFontScale();
}

function SaveButton({ onPress }: { onPress: () => void }): ReactElement {
  const hasUnsavedChanges = useWorkspaceState((state) => state.hasUnsavedChanges);
  const canSave = useHasPendingInput() || hasUnsavedChanges;
  return <ActionButton label="Save" isDisabled={!canSave} onPress={onPress} />;
}

function DocumentButtons({ saveFlow, onOpenSheet }: EditorBarProps): ReactElement {
  const { updateView } = useWorkspace();
  const themeId = useWorkspaceState(({ layout }) => layout.themeId);
  const isRegular = useLayoutSize().sizeClass === 'regular';
  const ThemeButton = useHasBarLabels() ? ActionButton : IconButton;
  return (
    <>
      <ThemeButton
        icon="palette-outline"
        label={`${THEME_NAMES[themeId]} theme`}
        onPress={() => onOpenSheet('theme')}
      />
      <IconButton
        icon="cog-outline"
        label="Page settings"
        // A tablet's inspector shows them while nothing is selected.
        onPress={() => (isRegular ? updateView(NO_SELECTION) : onOpenSheet('settings'))}
      />
      <SaveButton onPress={saveFlow.save} />
    </>
  );
}

export function EditorTopBar(props: EditorBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { width, height, sizeClass } = useLayoutSize();
  const hasLabels = useHasBarLabels();
  const isNarrowWindow = useIsNarrowWindow();
  const isPhonePortrait = sizeClass === 'compactPortrait';
  const PlayButton = sizeClass === 'regular' && width > height ? ActionButton : IconButton;
  return (
    <View style={[styles.bar, styles.topBar, sizeClass === 'regular' && styles.regularBar]}>
      <IconButton
        icon="chevron-left"
        label="Back"
        onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'))}
      />
      <EditorTitle fillsBar={isPhonePortrait} />
      {!isPhonePortrait && <PageTabs isCompact={!hasLabels} />}
      <UndoButton />
      {!isNarrowWindow && <RedoButton />}
      {!isPhonePortrait && <DocumentButtons {...props} />}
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
});
