import type { ReactElement } from 'react';

import { DestinationField } from '@/components/eventEditor/DestinationField';
import {
  getEventProtocol,
  hasSeveralDestinations,
} from '@/core/document/destinations/destinations';
import type { DestinationProtocol } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { setModuleDestination } from '@/core/editor/edits/destinationEdits';
import { listPanelContents } from '@/core/document/layout/panelContents';
import { useLibraryController } from '@/hooks/controller/useLibraryController';
import { useWorkspace, useWorkspaceState } from '../../workspace';

const PROTOCOLS: readonly DestinationProtocol[] = ['midi', 'osc'];

function DestinationFields({ controller }: { controller: Controller }): ReactElement[] {
  const { runEdit } = useWorkspace();
  const { page, selectedModules } = useWorkspaceState((state) => state);
  const modules = selectedModules.flatMap((module) => [module, ...listPanelContents(page, module)]);
  const moduleIds = modules.map(({ id }) => id);
  const events = modules.flatMap(listModuleEvents);
  const hasBothProtocols = new Set(events.map(getEventProtocol)).size > 1;
  return PROTOCOLS.map((protocol) => (
    <DestinationField
      key={protocol}
      label={hasBothProtocols ? `${protocol.toUpperCase()} to` : undefined}
      controller={controller}
      protocol={protocol}
      events={events.filter((event) => getEventProtocol(event) === protocol)}
      onChange={(id) => runEdit(setModuleDestination(page.id, moduleIds, protocol, id))}
    />
  ));
}

/** Sets the device of every event in the selection, and on its panels. */
export function SelectionDestinationFields(): ReactElement | null {
  const controller = useLibraryController(useWorkspace().controllerId);
  if (!controller || !hasSeveralDestinations(controller)) return null;
  return <DestinationFields controller={controller} />;
}
