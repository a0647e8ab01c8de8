import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { RenameControllerDialog } from '@/components/RenameControllerDialog';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import { formatUserNames } from '@/core/document/events/eventOwners';
import { listLockedFeatures } from '@/core/document/plans/features';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useControllerSharing } from '@/hooks/controller/useControllerSharing';
import { useToast } from '@/hooks/useToast';
import { useUpgrade } from '@/hooks/useUpgrade';
import { type LibraryEntry, listOpenerNames } from '@/stores/libraryEntry';
import { describeController } from './selectEntries';

interface ControllerActionsProps {
  entry: LibraryEntry;
  isMenuVisible: boolean;
  onCloseMenu: () => void;
}

/** A card's menu and the dialogs that it opens. */
export function ControllerActions({
  entry,
  isMenuVisible,
  onCloseMenu,
}: ControllerActionsProps): ReactElement {
  const { id: controllerId, name, type } = entry.controller;
  const { services, stores } = useAppContext();
  const navigation = useAppNavigation();
  const openUpgrade = useUpgrade();
  const showToast = useToast();
  const { shareController, saveToCloud } = useControllerSharing();
  const blockingFeature = useAppStore(
    'plan',
    ({ plan }) => listLockedFeatures(plan, entry.requiredFeatures)[0]
  );
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const closeDialog = (): void => setDialog(undefined);
  const openerWarning = useAppStore('library', ({ entries }) => {
    const names = dialog === 'delete' ? listOpenerNames(entries, controllerId) : [];
    return names.length > 0
      ? ` ${formatUserNames(names.map((other) => `“${other}”`))} can then no longer open it.`
      : '';
  });

  async function duplicateController(): Promise<void> {
    try {
      const result = await stores.library.getState().duplicateController(controllerId);
      if (result === 'limitReached')
        openUpgrade('controllerLimit', () => void duplicateController());
      else if (result === 'saved') showToast(`Duplicated “${name}”.`, { tone: 'success' });
    } catch {
      showToast(`“${name}” could not be read, so it was not duplicated.`, { tone: 'error' });
    }
  }

  return (
    <>
      <MenuSheet
        isVisible={isMenuVisible}
        title={name}
        subtitle={describeController(entry.controller)}
        onClose={onCloseMenu}
        items={[
          CONTROLLER_TYPES[type].hasPages && {
            label: 'Edit',
            icon: 'pencil-outline',
            feature: blockingFeature,
            onSelect: () => navigation.navigate('Editor', { controllerId }),
          },
          CONTROLLER_TYPES[type].hasTemplate && {
            label: 'Template Settings',
            icon: 'tune-variant',
            onSelect: () => navigation.navigate('TemplateSettings', { controllerId }),
          },
          {
            label: 'Connections',
            icon: 'midi-port',
            onSelect: () => navigation.navigate('ControllerConnections', { controllerId }),
          },
          {
            label: 'Notes',
            icon: 'note-text-outline',
            // Notes that came with a shared controller can be read on every plan.
            feature: entry.requiredFeatures.includes('notes') ? undefined : 'notes',
            onSelect: () => navigation.navigate('Notes', { controllerId }),
          },
          services.windows.supportsMultipleWindows && {
            label: 'Open in new window',
            icon: 'open-in-new',
            onSelect: () => services.windows.openInNewWindow(controllerId),
          },
          { label: 'Rename', icon: 'form-textbox', onSelect: () => setDialog('rename') },
          { label: 'Duplicate', icon: 'content-copy', onSelect: () => void duplicateController() },
          {
            label: 'Share',
            icon: 'export-variant',
            onSelect: () => void shareController(controllerId),
          },
          {
            label: 'Save to cloud',
            icon: 'cloud-upload-outline',
            feature: 'cloudSave',
            onSelect: () => saveToCloud(controllerId),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onSelect: () => setDialog('delete'),
          },
        ]}
      />
      {dialog === 'rename' && (
        <RenameControllerDialog controllerId={controllerId} name={name} onClose={closeDialog} />
      )}
      <ConfirmDialog
        isVisible={dialog === 'delete'}
        title={`Delete “${name}”?`}
        message={`It is removed from this device with its presets and notes.${openerWarning} This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          void stores.library.getState().deleteController(controllerId);
        }}
      />
    </>
  );
}
