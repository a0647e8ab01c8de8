import { type ReactElement, useState } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { findEntry } from '@/stores/libraryEntry';
import { ConnectionsBody } from './ConnectionsBody';
import { ControllerPicker } from './ControllerPicker';
import { SetupButton } from './SetupButton';

/** The Connections tab. It starts on the controller that was opened last. */
export function ConnectionsScreen(): ReactElement {
  const [destinationId, setDestinationId] = useState<string>();
  const navigation = useAppNavigation();
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  const [chosenId, setChosenId] = useState('');
  const controller = useAppStore('library', ({ entries, recentIds }) => {
    const entry = findEntry(entries, chosenId) ?? findEntry(entries, recentIds[0] ?? '');
    return (entry ?? entries[0])?.controller;
  });
  const picker = controller && <ControllerPicker controller={controller} onChange={setChosenId} />;

  return (
    <ScreenFrame
      title="Connections"
      subtitle={isNarrow ? undefined : 'Each controller keeps its own input and output'}
      actions={
        controller && (
          <>
            {!isNarrow && picker}
            <SetupButton controllerId={controller.id} destinationId={destinationId} />
          </>
        )
      }
    >
      {isNarrow && picker}
      {!controller && (
        <NoticeBanner
          tone="accent"
          icon="view-grid-plus-outline"
          title="No controller yet"
          message="Create one, then choose here where it sends and receives."
          action={{
            label: 'Create a controller',
            onPress: () => navigation.navigate('NewController'),
          }}
        />
      )}
      <ConnectionsBody
        controller={controller}
        selectedId={destinationId}
        onSelect={setDestinationId}
      />
    </ScreenFrame>
  );
}
