import { type ReactElement, useState } from 'react';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ControllerLoader } from '@/components/ControllerLoader';
import type { StackScreenProps } from '@/routes/routes';
import { ConnectionsBody } from './ConnectionsBody';
import { OscLeaveDialog } from './Osc/OscLeaveDialog';
import { SetupButton } from './SetupButton';

export function ControllerConnectionsScreen({
  route,
}: StackScreenProps<'ControllerConnections'>): ReactElement {
  const [destinationId, setDestinationId] = useState<string>();
  return (
    <ControllerLoader controllerId={route.params.controllerId}>
      {({ document: { controller } }) => (
        <ScreenFrame
          title="Connections"
          subtitle={controller.name}
          hasBackButton
          actions={<SetupButton controllerId={controller.id} destinationId={destinationId} />}
        >
          <ConnectionsBody
            controller={controller}
            selectedId={destinationId}
            onSelect={setDestinationId}
          >
            <OscLeaveDialog controller={controller} />
          </ConnectionsBody>
        </ScreenFrame>
      )}
    </ControllerLoader>
  );
}
