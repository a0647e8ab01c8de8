import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { SurfaceSafeArea } from '@/components/surfaceFrame/SurfaceSafeArea';
import { selectLaunchpadHost } from '@/core/controllers/grid/live/hostChoice';
import { getOscDestination } from '@/core/document/destinations/destinations';
import { getOscEndpoint } from '@/core/runtime/destinationPorts';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { GridSettingsSheet } from '../GridSettingsSheet';
import { GRID_TABS, GridToolbar } from '../GridToolbar';
import type { HostViewProps } from '../HostViewProps';
import { getGridArrangement } from '../screenLayout';
import { LiveNoteStage } from './LiveNoteStage';
import { LiveStage } from './LiveStage';

const TABS = [GRID_TABS.session, GRID_TABS.note, GRID_TABS.mixer, GRID_TABS.device];
const CONNECTION_SUMMARIES = {
  connecting: { status: 'connecting', text: 'Connecting…' },
  connected: { status: 'connected', text: 'Live' },
  noReply: { status: 'lost', text: 'No reply' },
  preempted: { status: 'closed', text: 'Paused' },
  notSetUp: { status: 'closed', text: 'Not set up' },
} as const;

export function LiveSessionView({ document, model, onSetUpLive }: HostViewProps): ReactElement {
  const { id, themeId } = document.controller;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('session');
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  const { connection } = useSyncExternalStore(model.live.onSnapshot, model.live.getSnapshot);
  const isSetUp = getOscEndpoint(getOscDestination(document.controller)) !== undefined;
  const liveConnection = {
    ...CONNECTION_SUMMARIES[isSetUp ? connection : 'notSetUp'],
    onPress: onSetUpLive,
  };
  const selectLaunchpad = (): void => void updateDocument(id, selectLaunchpadHost);
  const gridArrangement = getGridArrangement(useLayoutSize());
  // The toolbar stays on top in every tab, so it never moves under the finger that changes the tab.
  const isFlanked = gridArrangement === 'flanked';

  return (
    <SurfaceSafeArea>
      <GridToolbar
        arrangement={isFlanked ? 'hardware' : gridArrangement}
        tabs={TABS}
        tab={tab}
        menuActions={[
          { label: 'Set up Live', icon: 'book-open-outline', onPress: onSetUpLive },
          {
            label: 'Use Launchpad mode',
            icon: 'view-grid-outline',
            onPress: selectLaunchpad,
          },
        ]}
        hostConnection={tab === 'note' ? undefined : liveConnection}
        onSelectTab={setTab}
        onOpenSettings={() => setIsSettingsOpen(true)}
      />
      {tab === 'note' ? (
        <LiveNoteStage model={model} arrangement={isFlanked ? 'compact' : gridArrangement} />
      ) : (
        <LiveStage
          session={model.live}
          page={tab}
          themeId={themeId}
          onSetUp={onSetUpLive}
          onUseLaunchpad={selectLaunchpad}
        />
      )}
      <GridSettingsSheet
        isVisible={isSettingsOpen}
        document={document}
        model={model}
        onClose={() => setIsSettingsOpen(false)}
      />
    </SurfaceSafeArea>
  );
}
