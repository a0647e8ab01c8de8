import type { ReactElement } from 'react';

import { formatModuleCount } from '@/core/editor/moduleDescriptions';
import { useWorkspaceState } from '../workspace';
import { getSingleModule, isGroupSelection } from '../workspaceStore';
import { GroupInspector } from './selection/GroupInspector';
import { InspectorHeader } from './InspectorHeader';
import { InspectorScroll } from './InspectorScroll';
import { type InspectorVariant, ModuleInspector } from './module/ModuleInspector';
import { PageSettings } from './PageSettings';

function PageHeader(): ReactElement {
  const name = useWorkspaceState(({ page }) => page.name);
  const moduleCount = useWorkspaceState(({ page }) => page.modules.length);
  return (
    <InspectorHeader
      icon="file-outline"
      title={name}
      subtitle={`Page · ${formatModuleCount(moduleCount)}`}
    />
  );
}

/** Shows the selected module, the selected group, or the page when nothing is selected. */
export function Inspector({ variant }: { variant: InspectorVariant }): ReactElement {
  const isGroup = useWorkspaceState(isGroupSelection);
  const module = useWorkspaceState(getSingleModule);
  const jumpCount = useWorkspaceState(({ view }) => view.jumpCount);
  const hasColumns = variant === 'columns';
  if (isGroup) return <GroupInspector hasColumns={hasColumns} />;
  if (module) {
    return <ModuleInspector key={`${module.id} ${jumpCount}`} module={module} variant={variant} />;
  }
  return (
    <>
      <PageHeader />
      <InspectorScroll>
        <PageSettings hasColumns={hasColumns} />
      </InspectorScroll>
    </>
  );
}
