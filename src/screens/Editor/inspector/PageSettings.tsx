import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { channelSchema, nameSchema } from '@/core/common/fieldSchemas';
import type { LayoutEdit } from '@/core/editor/edits/edit';
import {
  addPage,
  deletePage,
  duplicatePage,
  movePage,
  renamePage,
  setBaseChannel,
} from '@/core/editor/edits/pageEdits';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureGate } from '@/hooks/useFeature';
import { useToast } from '@/hooks/useToast';
import { palette } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { InspectorSections } from './InspectorSections';
import { PageSizeFields } from './PageSizeFields';
import { PageRulesRow } from '../pageRules/PageRulesRow';

const settingsSchema = z.object({ name: nameSchema, baseChannel: channelSchema });

interface ActionsProps {
  /** Called after an action whose result is on the canvas. */
  onDone?: () => void;
}

interface PageSettingsProps extends ActionsProps {
  hasColumns?: boolean;
}

const PageActions = memo(function PageActions({ onDone }: ActionsProps): ReactElement {
  const { runEdit, updateView } = useWorkspace();
  const pageId = useWorkspaceState(({ page }) => page.id);
  const pageIds = useWorkspaceState(useShallow(({ layout }) => layout.pages.map(({ id }) => id)));
  const requireFeature = useFeatureGate();
  const index = pageIds.indexOf(pageId);
  const pageCount = pageIds.length;

  function runPageEdit(edit: LayoutEdit, shownPageId = pageId): void {
    runEdit(edit, {
      onApplied(addedIds) {
        updateView({ pageId: addedIds?.[0] ?? shownPageId, selectedIds: [] });
        onDone?.();
      },
    });
  }

  const neighborId = pageIds[index + 1] ?? pageIds[index - 1];
  return (
    <View>
      <ListRow
        title="Build by turning"
        subtitle="A module for each knob of a synthesizer"
        icon="knob"
        feature="synthEditing"
        onPress={() =>
          requireFeature('synthEditing', () => {
            onDone?.();
            updateView({ isTurning: true });
          })
        }
      />
      <ListRow
        title="Add a page"
        hasDivider
        icon="tab-plus"
        feature="multiplePages"
        trailing={null}
        onPress={() => runPageEdit(addPage(pageId))}
      />
      <ListRow
        title="Duplicate page"
        icon="content-duplicate"
        feature="multiplePages"
        trailing={null}
        hasDivider
        onPress={() => runPageEdit(duplicatePage(pageId))}
      />
      {index > 0 && (
        <ListRow
          title="Move page left"
          icon="arrow-left"
          trailing={null}
          hasDivider
          onPress={() => runPageEdit(movePage(pageId, -1))}
        />
      )}
      {index < pageCount - 1 && (
        <ListRow
          title="Move page right"
          icon="arrow-right"
          trailing={null}
          hasDivider
          onPress={() => runPageEdit(movePage(pageId, 1))}
        />
      )}
      {pageCount > 1 && (
        <ListRow
          title="Delete page"
          isDestructive
          titleColor={palette.textError}
          icon="trash-can-outline"
          trailing={null}
          hasDivider
          onPress={() => runPageEdit(deletePage(pageId), neighborId)}
        />
      )}
    </View>
  );
});

const ControllerActions = memo(function ControllerActions({ onDone }: ActionsProps): ReactElement {
  const { controllerId } = useWorkspace();
  const hasUnsavedChanges = useWorkspaceState((state) => state.hasUnsavedChanges);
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
          onPress={() =>
            requireFeature('notes', () => navigation.navigate('Notes', { controllerId }))
          }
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
});

function SettingsForm({
  pageId,
  hasColumns = false,
  onDone,
}: PageSettingsProps & { pageId: string }): ReactElement {
  const { runEdit } = useWorkspace();
  const values = useWorkspaceState(
    useShallow(({ layout, page }) => ({ name: page.name, baseChannel: layout.baseChannel }))
  );
  const form = useFieldBindings({
    values,
    listRefusals: (candidate) => listSchemaIssues(settingsSchema, candidate),
    onChange({ name, baseChannel }) {
      if (name !== undefined) runEdit(renamePage(pageId, name));
      if (baseChannel !== undefined) runEdit(setBaseChannel(baseChannel));
    },
  });
  return (
    <InspectorSections
      isSideBySide={hasColumns}
      first={
        <>
          <BufferedTextField
            label="Page name"
            selectTextOnFocus
            returnKeyType="done"
            {...form.bindField('name')}
          />
          <PageSizeFields />
          <PageActions onDone={onDone} />
          <PageRulesRow />
        </>
      }
      second={
        <>
          <SectionHeader title="Controller" />
          <BufferedNumberField
            label="Base channel"
            hint="For events without a channel of their own."
            {...form.bindField('baseChannel')}
          />
          <ControllerActions onDone={onDone} />
        </>
      }
    />
  );
}

export function PageSettings(props: PageSettingsProps): ReactElement {
  const pageId = useWorkspaceState(({ page }) => page.id);
  return <SettingsForm key={pageId} pageId={pageId} {...props} />;
}
