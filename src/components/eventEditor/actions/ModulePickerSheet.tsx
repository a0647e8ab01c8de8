import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import type { DrawVisual } from '@/components/surface/drawing/Painter';
import { SurfaceView } from '@/components/surface/SurfaceView';
import { PageChooser } from '@/components/surfaceFrame/PageChooser';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ActionTarget } from '@/core/editor/actionTargets';
import { createTargetScene, type TargetVisual } from '@/core/editor/canvas/targetScene';
import { createModuleFinder } from '@/core/moduleKinds/moduleVisual';
import { getBounds, insetRect } from '@/core/surface/geometry';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, radii } from '@/theme/tokens';

const MAX_WINDOW_HEIGHT_RATIO = 0.55;

interface ModulePickerSheetProps {
  title: string;
  document: ControllerDocument;
  targets: readonly ActionTarget[];
  value: string | undefined;
  /** The sheet opens on the page of this module. */
  nearbyId: string | undefined;
  onChange: (moduleId: string) => void;
  onShowList: () => void;
  onClose: () => void;
}

const drawTargetVisual: DrawVisual<TargetVisual> = (painter, visual, size) => {
  drawControlVisual(painter, visual.moduleVisual, size);
  if (!visual.isTarget) return;
  const outline = insetRect(getBounds(size), 2);
  if (visual.isChosen) painter.fillRect(outline, `${palette.accent}33`, radii.panel);
  const color = visual.isChosen ? palette.accent : `${palette.accent}80`;
  painter.strokeRect(outline, color, radii.panel, visual.isChosen ? 4 : 2);
};

/** A picture of a page, on which the user taps a target. */
export function ModulePickerSheet(props: ModulePickerSheetProps): ReactElement | null {
  const { title, document, targets, value, nearbyId, onChange, onShowList, onClose } = props;
  const { pages, controller } = document;
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const maxHeight = useLayoutSize().height * MAX_WINDOW_HEIGHT_RATIO;
  const [pageId, setPageId] = useState(
    () => pages.find(({ modules }) => modules.some(({ id }) => id === nearbyId))?.id
  );
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  const scene = useMemo(() => {
    const targetIds = new Set(targets.map(({ id }) => id));
    function onChoose(moduleId: string): void {
      onClose();
      onChange(moduleId);
    }
    const findModule = createModuleFinder(pages);
    return (
      page && createTargetScene(page, { middleC, findModule, targetIds, chosenId: value, onChoose })
    );
  }, [middleC, onChange, onClose, page, pages, targets, value]);
  if (!page || !scene) return null;

  return (
    <ModalSheet isVisible title={title} maxWidth={720} onClose={onClose}>
      {pages.length > 1 && (
        <View style={styles.pages}>
          <PageChooser
            options={pages.map(({ id, name }) => ({ value: id, label: name }))}
            value={page.id}
            onChange={setPageId}
          />
        </View>
      )}
      <View style={[styles.picture, { aspectRatio: page.width / page.height, maxHeight }]}>
        <SurfaceView scene={scene} drawVisual={drawTargetVisual} themeId={controller.themeId} />
      </View>
      {!scene.controls.some(({ behavior }) => behavior) && (
        <AppText color={palette.textSecondary}>There is none on this page.</AppText>
      )}
      <ActionButton label="Find by name" icon="magnify" onPress={onShowList} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row' },
  picture: { width: '100%', overflow: 'hidden', borderRadius: radii.badge },
});
