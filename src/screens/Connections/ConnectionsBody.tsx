import type { PropsWithChildren, ReactElement } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { hasAddedDestinations } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { useControllerRuntime } from '@/hooks/controller/useControllerRuntime';
import { DevicesView } from './DevicesView';
import { OscDraftsContext, useOscDrafts } from './Osc/useOscDraft';
import { PortsView } from './Ports/PortsView';

/** Starts the controller, so that its status and activity are live. */
function RuntimeStarter({ controllerId }: { controllerId: string }): ReactElement | null {
  const state = useControllerRuntime(controllerId);
  if (state.status !== 'failed') return null;
  return (
    <NoticeBanner
      tone="error"
      message="This controller could not be opened, so its ports stay closed."
      action={{ label: 'Try again', onPress: state.retry }}
    />
  );
}

interface ConnectionsBodyProps {
  controller: Controller | undefined;
  /** The id of the selected device, where there is a device list. */
  selectedId: string | undefined;
  onSelect: (destinationId: string) => void;
}

/** Without a controller, network sessions and Bluetooth devices can still be connected. */
export function ConnectionsBody({
  controller,
  selectedId,
  onSelect,
  children,
}: PropsWithChildren<ConnectionsBodyProps>): ReactElement {
  const oscDrafts = useOscDrafts();
  return (
    <OscDraftsContext value={oscDrafts}>
      {controller && <RuntimeStarter controllerId={controller.id} />}
      {controller && hasAddedDestinations(controller) ? (
        <DevicesView
          key={controller.id}
          controller={controller}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      ) : (
        <PortsView controller={controller} onAddDevice={onSelect} />
      )}
      {children}
    </OscDraftsContext>
  );
}
