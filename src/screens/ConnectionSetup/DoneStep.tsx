import type { ReactElement } from 'react';

import { EmptyState } from '@/components/notices/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { getMidiDestination } from '@/core/document/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { palette } from '@/theme/tokens';

export function DoneStep({ controller }: { controller: Controller }): ReactElement {
  const navigation = useAppNavigation();
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';
  return (
    <EmptyState
      illustration={
        !isShort && <IconTile icon="check-bold" hue={palette.statusConnected} size={88} />
      }
      title="Ready to play"
      message={`${controller.name} sends to ${getMidiDestination(controller).midiOutPortName ?? 'its port'}. If the connection drops, it reconnects by itself.`}
      action={{
        label: 'Open controller',
        onPress: () =>
          navigation.popTo('Surface', { controllerId: controller.id }, { merge: true }),
      }}
      secondaryAction={{ label: 'Close', onPress: () => navigation.goBack() }}
    />
  );
}
