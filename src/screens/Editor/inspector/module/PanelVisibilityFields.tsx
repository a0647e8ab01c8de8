import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { isSharedPanel } from '@/core/document/layout/composePage';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { listTabs } from '@/core/document/layout/panelContents';
import { updateModules } from '@/core/editor/edits/moduleEdits';
import { addTab, raiseTab } from '@/core/editor/edits/tabEdits';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import { type ModuleFieldsProps, useModuleForm } from '../../moduleFields/useModuleForm';

export function StartsHiddenSwitch({ module }: ModuleFieldsProps): ReactElement {
  return (
    <SwitchRow
      title="Hidden at first"
      subtitle="Until an action shows it"
      {...useModuleForm(module).bindFlag('startsHidden')}
    />
  );
}

export function PanelVisibilityFields({ module }: ModuleFieldsProps): ReactElement {
  const { runEdit, runInsert, updateView } = useWorkspace();
  const page = useWorkspaceState((state) => state.page);
  const hasOtherPages = useWorkspaceState(({ layout }) => layout.pages.length > 1);
  const tabs = listTabs(page, module);
  const tabIds = tabs.map(({ id }) => id);
  return (
    <View>
      <SectionHeader title="Show and hide" />
      <StartsHiddenSwitch module={module} />
      {hasOtherPages && (
        <SwitchRow
          title="On every page"
          subtitle="With everything on it. Edit it on this page"
          value={isSharedPanel(module)}
          onChange={(isOnEveryPage) => runEdit(updateModules(page.id, tabIds, { isOnEveryPage }))}
        />
      )}
      {tabs
        .filter(({ id }) => id !== module.id)
        .map((tab) => (
          <ListRow
            key={tab.id}
            title={`Edit the tab “${getModuleName(tab)}”`}
            icon="tab"
            hasDivider
            onPress={() =>
              runEdit(raiseTab(page.id, tab.id), {
                onApplied: () => updateView({ selectedIds: [tab.id] }),
              })
            }
          />
        ))}
      <ListRow
        title="Add a tab"
        subtitle="Another panel in this area. A button’s action shows it"
        icon="tab-plus"
        trailing={null}
        hasDivider
        onPress={() => runInsert(addTab(page.id, module.id))}
      />
    </View>
  );
}
