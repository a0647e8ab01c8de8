import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TOOLBAR_FONT_SCALE } from '@/components/surfaceFrame/ToolbarButton';
import type { SurfaceAction } from '@/components/surfaceFrame/surfaceActions';
import { SurfaceFrame } from '@/components/surfaceFrame/SurfaceFrame';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import type { DawArrangement } from '@/core/controllers/daw/layout/dawLayout';
import { type DawViewState, INITIAL_VIEW_STATE } from '@/core/controllers/daw/layout/elements';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { getToolbarWidth } from '@/core/controllers/daw/layout/toolbarLayout';
import { type ButtonId, MAX_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasFeature } from '@/hooks/useFeature';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { CheatSheet } from './CheatSheet';
import { chooseArrangement } from './chooseArrangement';
import { CustomButtonSheet } from './CustomButtonSheet';
import { DawCanvas } from './DawCanvas';
import { DisplayNotice } from './DisplayNotice';
import { ExtenderNotice } from './ExtenderNotice';
import { FindTrack } from './FindTrack/FindTrack';
import { HostStatusNotice } from './HostStatusNotice';
import { ToolbarControls } from './ToolbarControls';
import { useHeldModifierName } from './useHeldModifierName';

const TOOLBAR_MORE_ARRANGEMENTS: readonly DawArrangement[] = ['sixteen', 'landscape', 'square'];

interface DawSurfaceViewProps {
  document: ControllerDocument;
  model: DawModel;
}

export function DawSurfaceView({ document, model }: DawSurfaceViewProps): ReactElement {
  const navigation = useAppNavigation();
  const hasMeters = useHasFeature('vuMeters');
  const hasFindTrack = useHasFeature('findTrack');
  const { isLocked } = useSurfacePane();
  const settings = useMemo(() => getDawSettings(document), [document]);
  const arrangement = chooseArrangement(useLayoutSize(), settings.stripCount);
  const [view, setView] = useState(INITIAL_VIEW_STATE);
  const [isCustomizeSelected, setIsCustomizeSelected] = useState(false);
  const [isCheatSheetVisible, setIsCheatSheetVisible] = useState(false);
  const [isFindTrackSelected, setIsFindTrackSelected] = useState(false);
  const [assignedId, setAssignedId] = useState<ButtonId>();
  const changeView = useCallback(
    (change: Partial<DawViewState>) => setView((previous) => ({ ...previous, ...change })),
    []
  );

  const { id: controllerId, themeId } = document.controller;
  const isCustomizing = isCustomizeSelected && !isLocked;
  const isFindTrackVisible = isFindTrackSelected && hasFindTrack;
  const hasAssignments = arrangement === 'sixteen' && !view.showsMore;
  const hasToolbarControls =
    hasAssignments || (arrangement === 'landscape' && !settings.isExtender);
  const hasToolbarMore = TOOLBAR_MORE_ARRANGEMENTS.includes(arrangement) && !settings.isExtender;
  const hiddenModifierName = useHeldModifierName(model, hasToolbarMore && !view.showsMore);
  const sceneInputs = {
    model,
    settings,
    isCustomizing,
    onChangeView: changeView,
    onOpenAssignment: setAssignedId,
  };

  const actions: (SurfaceAction | false)[] = [
    hasToolbarMore && {
      label: hiddenModifierName ? `${hiddenModifierName} on` : 'More',
      icon: hiddenModifierName ? 'apple-keyboard-shift' : 'dots-grid',
      isSelected: view.showsMore || hiddenModifierName !== undefined,
      isPerformanceSafe: true,
      onPress: () => changeView({ showsMore: !view.showsMore }),
    },
    !settings.isExtender && {
      label: 'Find track',
      icon: 'magnify',
      feature: 'findTrack',
      isSelected: isFindTrackVisible,
      isPerformanceSafe: hasFindTrack,
      onPress: () => setIsFindTrackSelected(!isFindTrackVisible),
    },
    {
      label: 'Cheat Sheet',
      icon: 'text-box-search-outline',
      isPerformanceSafe: true,
      onPress: () => setIsCheatSheetVisible(true),
    },
    {
      label: 'Customize',
      icon: 'pencil-outline',
      feature: 'customDawButtons',
      isSelected: isCustomizing,
      onPress: () => setIsCustomizeSelected(!isCustomizing),
    },
    {
      label: 'Template Settings',
      icon: 'cog-outline',
      isMenuOnly: true,
      onPress: () => navigation.navigate('TemplateSettings', { controllerId }),
    },
    !hasMeters && {
      label: 'VU meters',
      icon: 'equalizer',
      feature: 'vuMeters',
      isMenuOnly: true,
      // The purchase alone shows the meters.
      onPress: () => undefined,
    },
  ];

  const templateCaption = arrangement === 'wide' && (
    <AppText
      variant="label"
      color={palette.textSecondary}
      numberOfLines={1}
      maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
      style={styles.caption}
    >
      {settings.template.name} {settings.isExtender ? 'extender' : 'template'}
    </AppText>
  );

  const notice = isCustomizing ? (
    <DisplayNotice
      icon="pencil-outline"
      hue={palette.accent}
      title="Customize"
      message="Tap any button to reassign it."
      action={{ label: 'Done', onPress: () => setIsCustomizeSelected(false) }}
    />
  ) : (
    <HostStatusNotice model={model} settings={settings} />
  );

  const extenderNotice = settings.stripCount === MAX_STRIP_COUNT && !isCustomizing && (
    <ExtenderNotice model={model} settings={settings} />
  );

  return (
    <SurfaceFrame
      actions={actions}
      center={
        hasToolbarControls ? (
          <ToolbarControls {...sceneInputs} {...{ themeId, hasAssignments }} />
        ) : (
          templateCaption
        )
      }
      centerWidth={hasToolbarControls ? getToolbarWidth(hasAssignments) : 0}
    >
      <DawCanvas {...sceneInputs} {...{ arrangement, view, themeId, notice, extenderNotice }} />
      {isFindTrackVisible && (
        <FindTrack
          model={model}
          settings={settings}
          onSelect={(firstStripIndex) => changeView({ firstStripIndex, showsMaster: false })}
          onClose={() => setIsFindTrackSelected(false)}
        />
      )}
      {isCheatSheetVisible && (
        <CheatSheet settings={settings} onClose={() => setIsCheatSheetVisible(false)} />
      )}
      {assignedId !== undefined && (
        <CustomButtonSheet
          document={document}
          buttonId={assignedId}
          onClose={() => setAssignedId(undefined)}
        />
      )}
    </SurfaceFrame>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1, paddingLeft: spacing.sm } });
