import { type ReactElement, useState } from 'react';

import type { Controller } from '../../core/controller/documentSchema';
import { useAppContext } from '../../hooks/useAppContext';
import { CONTROLLER_TYPE_ICONS } from '../controllerTypes';
import { MenuSheet, type SheetMenuItem } from '../common/MenuSheet';
import type { SurfaceAction } from './surfaceActions';
import { useSurfaceSession } from './useSurfaceSession';

interface ControllerMenuProps {
  isVisible: boolean;
  actions: readonly SurfaceAction[];
  otherControllers: readonly Controller[];
  onClose: () => void;
}

/** The surface's commands, followed by the recent controllers to switch to. */
export function ControllerMenu({
  isVisible,
  actions,
  otherControllers,
  onClose,
}: ControllerMenuProps): ReactElement {
  const { windows } = useAppContext().services;
  const { controller, isLocked, switchController, openBeside } = useSurfaceSession();
  const [isChoosingCompanion, setIsChoosingCompanion] = useState(false);

  const listControllerItems = (description: string, onSelect: (id: string) => void) =>
    otherControllers.map<SheetMenuItem>(({ id, name, type }) => ({
      label: name,
      description,
      icon: CONTROLLER_TYPE_ICONS[type],
      onSelect: () => onSelect(id),
    }));

  const actionItems = actions.map<SheetMenuItem>(
    ({ label, icon, feature, isSelected, onPress }) => ({
      label,
      icon,
      feature,
      isChecked: isSelected,
      onSelect: onPress,
    })
  );
  const canOpenBeside = !isLocked && openBeside !== undefined && otherControllers.length > 0;

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={controller.name}
        subtitle={isLocked ? 'The performance lock is on' : undefined}
        onClose={onClose}
        items={[
          ...actionItems,
          canOpenBeside && {
            label: 'Open side by side',
            icon: 'view-split-vertical',
            onSelect: () => setIsChoosingCompanion(true),
          },
          !isLocked &&
            windows.supportsMultipleWindows && {
              label: 'Open in new window',
              icon: 'open-in-new',
              onSelect: () => windows.openInNewWindow(controller.id),
            },
          ...listControllerItems('Switch to this controller', switchController),
        ]}
      />
      {openBeside && (
        <MenuSheet
          isVisible={isChoosingCompanion}
          title="Open side by side"
          onClose={() => setIsChoosingCompanion(false)}
          items={listControllerItems(`Beside ${controller.name}`, openBeside)}
        />
      )}
    </>
  );
}
