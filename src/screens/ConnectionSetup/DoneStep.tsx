import type { ReactElement } from 'react';

import { EmptyState } from '@/components/notices/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { StackRoutes } from '@/routes/routes';
import type { PortSelection } from '@/screens/Connections/Ports/usePortSelection';
import { palette } from '@/theme/tokens';

export function DoneStep({ selection }: { selection: PortSelection }): ReactElement {
  const { controller, destination } = selection;
  const navigation = useAppNavigation();
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';

  function openController(): void {
    const surfaceRoute = navigation.getState().routes.findLast(({ name }) => name === 'Surface');
    const panes = surfaceRoute?.params as StackRoutes['Surface'] | undefined;
    const controllerId = panes?.companionId === controller.id ? panes.controllerId : controller.id;
    navigation.popTo('Surface', { controllerId }, { merge: true });
  }

  return (
    <EmptyState
      illustration={
        !isShort && <IconTile icon="check-bold" hue={palette.statusConnected} size={88} />
      }
      title="Ready to play"
      message={`${controller.name} sends to ${destination.midiOutPortName ?? 'its port'}. If the connection drops, it reconnects by itself.`}
      action={{
        label: 'Open controller',
        onPress: openController,
      }}
      secondaryAction={{ label: 'Close', onPress: () => navigation.goBack() }}
    />
  );
}
