import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { EmptyState } from '@/components/notices/EmptyState';
import { TOOLBAR_GAP } from '@/components/surfaceFrame/toolbarLayout';
import { PageChooser } from '@/components/surfaceFrame/PageChooser';
import { SurfaceFrame } from '@/components/surfaceFrame/SurfaceFrame';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { listSearchableBanks } from '@/core/controllers/modular/keyswitchSearch';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { hasAnyNotes } from '@/core/controllers/modular/controllerNotes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLockedFeatures } from '@/hooks/useFeature';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { StageView } from '@/screens/Stage/StageView';
import { fontScaleLimits } from '@/theme/tokens';
import { estimateTabsWidth } from './estimateTabsWidth';
import { KeyswitchSearchSheet } from './KeyswitchSearchSheet';
import { NoPortHint } from './NoPortHint';
import { PageSurface } from './PageSurface';
import { PRESET_PICKER_WIDTH, PresetPicker } from './PresetPicker';
import { useCurrentPage } from './useCurrentPage';
import { useComposedPage } from './useComposedPage';

/** The toolbar's other buttons need this much of its width. */
const TOOLBAR_RESERVED_WIDTH = 420;
const MAX_CENTER_WIDTH = 560;

interface ModularPlayViewProps {
  document: ControllerDocument;
  model: ModularModel;
}

export function ModularPlayView({ document, model }: ModularPlayViewProps): ReactElement {
  const { controller, pages, presets } = document;
  const navigation = useAppNavigation();
  const { width, sizeClass } = useLayoutSize();
  const { isLocked, isEditable } = useSurfacePane();
  const [lockedFeature] = useLockedFeatures(controller.id);
  const { page, selectPage, shareWithEditor } = useCurrentPage(model, pages);
  const shownPage = useComposedPage(model, pages, page);
  const [isStageVisible, setIsStageVisible] = useState(false);
  const [isSearchVisible, setIsSearchVisible] = useState(false);

  const openScreen = (name: 'Presets' | 'SetLists' | 'Notes') => (): void =>
    navigation.navigate(name, { controllerId: controller.id });
  const banks = useMemo(() => listSearchableBanks(pages), [pages]);
  const hasNotes = hasAnyNotes(document);
  const hasSetLists = Boolean(document.setLists?.length);
  const hasPresets = presets.length > 0;
  const fontScale = Math.min(useFontScale(), fontScaleLimits.chrome);
  const tabsWidth = pages.length > 1 ? estimateTabsWidth(pages, fontScale) : 0;
  const contentWidth = tabsWidth + (hasPresets ? PRESET_PICKER_WIDTH + TOOLBAR_GAP : 0);
  const centerWidth = Math.min(
    contentWidth,
    MAX_CENTER_WIDTH,
    Math.max(0, width - TOOLBAR_RESERVED_WIDTH)
  );
  const editAction = {
    label: 'Edit',
    icon: 'pencil-outline',
    onPress: () => {
      shareWithEditor();
      navigation.navigate('Editor', { controllerId: controller.id });
    },
  } as const;

  if (isStageVisible && hasSetLists) {
    return <StageView document={document} model={model} onClose={() => setIsStageVisible(false)} />;
  }
  return (
    <SurfaceFrame
      hasPanic
      centerWidth={centerWidth}
      center={
        contentWidth > 0 && (
          <View
            style={[
              styles.center,
              sizeClass === 'compactPortrait' ? styles.wrapping : { maxWidth: contentWidth },
            ]}
          >
            {page && tabsWidth > 0 && (
              <PageChooser
                options={pages.map(({ id, name }) => ({ value: id, label: name }))}
                value={page.id}
                onChange={selectPage}
                style={{
                  flexGrow: 1,
                  flexBasis: Math.min(tabsWidth, MAX_CENTER_WIDTH - PRESET_PICKER_WIDTH),
                }}
              />
            )}
            {hasPresets && (
              <PresetPicker model={model} presets={presets} onManage={openScreen('Presets')} />
            )}
          </View>
        )
      }
      actions={[
        hasSetLists && {
          label: 'Stage view',
          icon: 'fullscreen',
          isPerformanceSafe: true,
          onPress: () => setIsStageVisible(true),
        },
        banks.length > 0 && {
          label: 'Find a keyswitch',
          icon: 'magnify',
          isPerformanceSafe: true,
          onPress: () => setIsSearchVisible(true),
        },
        { ...editAction, feature: lockedFeature },
        {
          label: 'Presets',
          icon: 'bookmark-multiple-outline',
          // Presets and notes that came with the controller are open to every plan.
          feature: hasPresets ? undefined : 'presets',
          isMenuOnly: hasPresets,
          onPress: openScreen('Presets'),
        },
        {
          label: 'Set lists',
          icon: 'playlist-music-outline',
          feature: hasSetLists ? undefined : 'setLists',
          isMenuOnly: true,
          onPress: openScreen('SetLists'),
        },
        {
          label: 'Notes',
          icon: 'note-text-outline',
          feature: hasNotes ? undefined : 'notes',
          isMenuOnly: !hasNotes,
          onPress: openScreen('Notes'),
        },
        {
          label: 'Send all values',
          icon: 'upload-outline',
          isMenuOnly: true,
          isPerformanceSafe: true,
          onPress: model.sendAllValues,
        },
      ]}
    >
      <ChromeTextScale>
        <NoPortHint />
      </ChromeTextScale>
      {shownPage && (shownPage !== page || page.modules.length > 0) ? (
        <PageSurface model={model} page={shownPage} themeId={controller.themeId} />
      ) : (
        <EmptyState
          icon="tune-vertical"
          title="This page is empty"
          message={
            isEditable
              ? 'Add faders, knobs, pads and keys in the Editor.'
              : 'Its author left it without controls.'
          }
          action={isEditable && !isLocked ? { ...editAction, label: 'Add modules' } : undefined}
        />
      )}
      {isSearchVisible && (
        <KeyswitchSearchSheet
          model={model}
          banks={banks}
          onClose={() => setIsSearchVisible(false)}
        />
      )}
    </SurfaceFrame>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, flexDirection: 'row', gap: TOOLBAR_GAP },
  wrapping: { flexWrap: 'wrap' },
});
