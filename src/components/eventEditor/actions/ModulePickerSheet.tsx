import { type ReactElement, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import { SurfaceCanvas } from '@/components/surface/SurfaceCanvas';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import { SelectField } from '@/components/fields/SelectField';
import { getModuleFrame } from '@/core/controllers/modular/scene/moduleFrame';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { convertToRect } from '@/core/document/layoutFrames';
import { getModuleName } from '@/core/document/moduleNames';
import { listUncoveredModules } from '@/core/document/panelContents';
import type { ActionTarget } from '@/core/editor/actionTargets';
import { createStaticScene } from '@/core/editor/canvas/editorScene';
import { createRestingVisual } from '@/core/moduleKinds/moduleVisual';
import { fitViewport, toViewRect } from '@/core/surface/viewport';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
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

/** A picture of a page, on which the user taps a target. */
export function ModulePickerSheet(props: ModulePickerSheetProps): ReactElement | null {
  const { title, document, targets, value, nearbyId, onChange, onShowList, onClose } = props;
  const { pages, controller } = document;
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const windowHeight = useLayoutSize().height;
  const { size, handleLayout } = useMeasuredSize();
  const [pageId, setPageId] = useState(
    () => pages.find(({ modules }) => modules.some(({ id }) => id === nearbyId))?.id
  );
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  const modules = useMemo(() => (page ? listUncoveredModules(page) : []), [page]);
  const scene = useMemo(() => {
    const controls = modules.map((module) => ({
      key: module.id,
      frame: getModuleFrame(module),
      getVisual: () => createRestingVisual(module, middleC),
    }));
    return page && createStaticScene(page, controls);
  }, [middleC, modules, page]);
  const viewport = useMemo(() => scene && size && fitViewport(scene, size), [scene, size]);
  if (!page || !scene) return null;

  const targetIds = new Set(targets.map(({ id }) => id));
  const pictureStyle = {
    aspectRatio: page.width / page.height,
    maxHeight: windowHeight * MAX_WINDOW_HEIGHT_RATIO,
  };
  return (
    <ModalSheet isVisible title={title} maxWidth={720} onClose={onClose}>
      {pages.length > 1 && (
        <SelectField
          label="Page"
          options={pages.map(({ id, name }) => ({ value: id, label: name }))}
          value={page.id}
          onChange={setPageId}
        />
      )}
      <View onLayout={handleLayout} style={[styles.picture, pictureStyle]}>
        {viewport && size && (
          <SurfaceCanvas
            drawVisual={drawControlVisual}
            themeId={controller.themeId}
            {...{ scene, viewport, size }}
          />
        )}
        {viewport &&
          modules
            .filter(({ id }) => targetIds.has(id))
            .map((module) => {
              const { x, y, width, height } = toViewRect(viewport, convertToRect(module));
              return (
                <Pressable
                  key={module.id}
                  role="radio"
                  aria-label={getModuleName(module)}
                  aria-checked={module.id === value}
                  style={({ pressed }) => [
                    styles.target,
                    { left: x, top: y, width, height },
                    (pressed || module.id === value) && styles.chosenTarget,
                  ]}
                  onPress={() => {
                    onClose();
                    onChange(module.id);
                  }}
                />
              );
            })}
      </View>
      {!modules.some(({ id }) => targetIds.has(id)) && (
        <AppText color={palette.textSecondary}>There is none on this page.</AppText>
      )}
      <ActionButton label="Find by name" icon="magnify" onPress={onShowList} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: palette.surfaceBase,
  },
  target: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: radii.badge,
    borderColor: `${palette.accent}66`,
  },
  chosenTarget: {
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: `${palette.accent}33`,
  },
});
