import type { ReactElement } from 'react';

import { formatModuleCount } from '../../../core/editor/moduleCount';
import { useEditorSession } from '../editorSession';
import { GroupInspector } from './GroupInspector';
import { InspectorHeader } from './InspectorHeader';
import { InspectorScroll } from './InspectorScroll';
import { type InspectorVariant, ModuleInspector } from './ModuleInspector';
import { PageSettings } from './PageSettings';

/** Shows the selected module, the selected group, or the page when nothing is selected. */
export function Inspector({ variant }: { variant: InspectorVariant }): ReactElement {
  const { page, selectedModules, view } = useEditorSession();
  const [module] = selectedModules;
  if (view.isMultiSelect || selectedModules.length > 1) return <GroupInspector />;
  if (module) {
    return (
      <ModuleInspector key={`${module.id} ${view.jumpCount}`} module={module} variant={variant} />
    );
  }
  return (
    <>
      <InspectorHeader
        icon="file-outline"
        title={page.name}
        subtitle={`Page · ${formatModuleCount(page.modules.length)}`}
      />
      <InspectorScroll>
        <PageSettings />
      </InspectorScroll>
    </>
  );
}
