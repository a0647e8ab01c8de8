import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { PromptDialog } from '@/components/fields/PromptDialog';
import { nameSchema } from '@/core/common/fieldSchemas';
import { formatCount } from '@/core/common/formatCount';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetList } from '@/core/document/setListSchema';
import {
  addSetList,
  copySetList,
  findSetListLimitProblem,
  removeSetList,
  renameSetList,
} from '@/core/editor/setLists/setListEdits';
import { useAppContext } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { useDocumentEdit } from './useDocumentEdit';

export type SetListDialog = 'menu' | 'create' | 'rename' | 'delete';

interface SetListDialogsProps {
  document: ControllerDocument;
  setList: SetList | undefined;
  dialog: SetListDialog | undefined;
  onChange: (dialog: SetListDialog | undefined) => void;
  onAdded: (setListId: string) => void;
}

export function SetListDialogs(props: SetListDialogsProps): ReactElement {
  const { document, setList = { id: '', name: '', songs: [] }, dialog, onChange, onAdded } = props;
  const { createId } = useAppContext().services;
  const applyEdit = useDocumentEdit(document.controller.id);
  const showToast = useToast();
  const closeDialog = (): void => onChange(undefined);

  function runWithinLimit(run: () => void): void {
    const problem = findSetListLimitProblem(document);
    if (problem) showToast(problem, { tone: 'error' });
    else run();
  }

  function addAndShow(added: SetList): void {
    applyEdit(addSetList(added));
    onAdded(added.id);
  }

  return (
    <>
      <MenuSheet
        isVisible={dialog === 'menu'}
        title={setList.name}
        subtitle={formatCount(setList.songs.length, 'song')}
        onClose={closeDialog}
        items={[
          {
            label: 'New set list',
            icon: 'playlist-plus',
            feature: 'setLists',
            onSelect: () => runWithinLimit(() => onChange('create')),
          },
          {
            label: 'Duplicate',
            icon: 'content-copy',
            feature: 'setLists',
            onSelect: () => runWithinLimit(() => addAndShow(copySetList(setList, createId))),
          },
          {
            label: 'Rename',
            icon: 'pencil-outline',
            feature: 'setLists',
            onSelect: () => onChange('rename'),
          },
          {
            label: 'Delete',
            icon: 'delete-outline',
            feature: 'setLists',
            isDestructive: true,
            onSelect: () => onChange('delete'),
          },
        ]}
      />
      <PromptDialog
        isVisible={dialog === 'create' || dialog === 'rename'}
        title={dialog === 'create' ? 'New set list' : 'Rename set list'}
        label="Name"
        initialValue={dialog === 'create' ? 'Set list' : setList.name}
        schema={nameSchema}
        confirmLabel={dialog === 'create' ? 'Create' : 'Rename'}
        onCancel={closeDialog}
        onSubmit={(name) => {
          if (dialog === 'create') addAndShow({ id: createId(), name, songs: [] });
          else applyEdit(renameSetList(setList.id, name));
          closeDialog();
        }}
      />
      <ConfirmDialog
        isVisible={dialog === 'delete'}
        title={`Delete “${setList.name}”?`}
        message="Its songs are deleted with it, and their presets stay. This cannot be undone."
        confirmLabel="Delete"
        isDestructive
        onCancel={closeDialog}
        onConfirm={() => {
          applyEdit(removeSetList(setList.id));
          closeDialog();
        }}
      />
    </>
  );
}
