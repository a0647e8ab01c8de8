import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { ActionButton } from '../../../components/common/ActionButton';
import { ListRow } from '../../../components/common/ListRow';
import { NumberField } from '../../../components/common/NumberField';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TextField } from '../../../components/common/TextField';
import { formStyles } from '../../../components/liveForm/FieldRow';
import { useLiveForm } from '../../../components/liveForm/useLiveForm';
import { channelSchema, nameSchema } from '../../../core/controller/fieldSchemas';
import type { LayoutEdit } from '../../../core/editor/edit';
import {
  addPage,
  deletePage,
  duplicatePage,
  movePage,
  renamePage,
  setBaseChannel,
} from '../../../core/editor/pageEdits';
import { useAppStore } from '../../../hooks/useAppContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeatureGate } from '../../../hooks/useFeature';
import { useToast } from '../../../hooks/useToast';
import { palette } from '../../../theme/tokens';
import { useEditorSession } from '../editorSession';
import { PageSizeFields } from './PageSizeFields';

const settingsSchema = z.object({ name: nameSchema, baseChannel: channelSchema });

interface PageSettingsProps {
  /** Called after an action whose result is on the canvas. */
  onDone?: () => void;
}

function PageActions({ onDone }: PageSettingsProps): ReactElement {
  const { layout, page, runEdit, updateView } = useEditorSession();
  const index = layout.pages.indexOf(page);
  const pageCount = layout.pages.length;

  function runPageEdit(edit: LayoutEdit, shownPageId = page.id): void {
    const result = runEdit(edit);
    if (result.status !== 'applied') return;
    updateView({ pageId: result.addedIds?.[0] ?? shownPageId, selectedIds: [] });
    onDone?.();
  }

  const neighborId = (layout.pages[index + 1] ?? layout.pages[index - 1])?.id;
  return (
    <View>
      <ListRow
        title="Add a page"
        icon="tab-plus"
        feature="multiplePages"
        trailing={null}
        onPress={() => runPageEdit(addPage(page.id))}
      />
      <ListRow
        title="Duplicate page"
        icon="content-duplicate"
        feature="multiplePages"
        trailing={null}
        hasDivider
        onPress={() => runPageEdit(duplicatePage(page.id))}
      />
      {index > 0 && (
        <ListRow
          title="Move page left"
          icon="arrow-left"
          trailing={null}
          hasDivider
          onPress={() => runPageEdit(movePage(page.id, -1))}
        />
      )}
      {index < pageCount - 1 && (
        <ListRow
          title="Move page right"
          icon="arrow-right"
          trailing={null}
          hasDivider
          onPress={() => runPageEdit(movePage(page.id, 1))}
        />
      )}
      {pageCount > 1 && (
        <ListRow
          title="Delete page"
          titleColor={palette.textError}
          icon="trash-can-outline"
          trailing={null}
          hasDivider
          onPress={() => runPageEdit(deletePage(page.id), neighborId)}
        />
      )}
    </View>
  );
}

function ControllerActions({ onDone }: PageSettingsProps): ReactElement {
  const { controllerId, hasUnsavedChanges } = useEditorSession();
  const discardDraft = useAppStore('editor', (state) => state.discardDraft);
  const navigation = useAppNavigation();
  const requireFeature = useFeatureGate();
  const showToast = useToast();
  return (
    <>
      <View>
        <ListRow
          title="Ports"
          icon="midi-port"
          onPress={() => navigation.navigate('ControllerConnections', { controllerId })}
        />
        <ListRow
          title="Notes for collaborators"
          icon="file-document-outline"
          feature="notes"
          hasDivider
          onPress={() => requireFeature('notes') && navigation.navigate('Notes', { controllerId })}
        />
      </View>
      {hasUnsavedChanges && (
        <ActionButton
          label="Discard draft"
          variant="destructive"
          onPress={() => {
            discardDraft(controllerId);
            onDone?.();
            showToast('Back at the saved version. Undo brings the draft back.');
          }}
        />
      )}
    </>
  );
}

function SettingsForm(props: PageSettingsProps): ReactElement {
  const { layout, page, runEdit } = useEditorSession();
  const value = useMemo(
    () => ({ name: page.name, baseChannel: layout.baseChannel }),
    [layout.baseChannel, page.name]
  );
  const form = useLiveForm({
    value,
    schema: settingsSchema,
    fieldSchemas: settingsSchema.shape,
    onChange({ name, baseChannel }) {
      if (name !== undefined) runEdit(renamePage(page.id, name), `${page.id}.name`);
      if (baseChannel !== undefined) runEdit(setBaseChannel(baseChannel), 'baseChannel');
    },
  });
  return (
    <View style={formStyles.column}>
      <TextField
        label="Page name"
        selectTextOnFocus
        returnKeyType="done"
        {...form.bindField('name')}
      />
      <PageSizeFields />
      <PageActions {...props} />
      <SectionHeader title="Controller" />
      <NumberField
        label="Base channel"
        hint="Every event without a channel of its own uses it."
        {...form.bindField('baseChannel')}
      />
      <ControllerActions {...props} />
    </View>
  );
}

export function PageSettings(props: PageSettingsProps): ReactElement {
  return <SettingsForm key={useEditorSession().page.id} {...props} />;
}
