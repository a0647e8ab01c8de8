import type { ReactElement } from 'react';

import { formatModuleCount } from '@/core/editor/moduleDescriptions';
import { useSessionState } from '../editorSession';
import { getSingleModule, isGroupSelection } from '../sessionStore';
import { GroupInspector } from './GroupInspector';
import { InspectorHeader } from './InspectorHeader';
import { InspectorScroll } from './InspectorScroll';
import { type InspectorVariant, ModuleInspector } from './ModuleInspector';
import { PageSettings } from './PageSettings';

function PageHeader(): ReactElement {
  const name = useSessionState(({ page }) => page.name);
  const moduleCount = useSessionState(({ page }) => page.modules.length);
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
  const isGroup = useSessionState(isGroupSelection);
  const module = useSessionState(getSingleModule);
  const jumpCount = useSessionState(({ view }) => view.jumpCount);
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
