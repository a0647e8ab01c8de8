import { type ReactElement, useSyncExternalStore } from 'react';

import { useHostNotice } from '@/components/host/useHostNotice';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { GridArrangement } from '@/core/controllers/grid/gridLayout';
import type { GridModel } from '@/core/controllers/grid/gridModel';
import { findNoteDestination, getMidiDestination } from '@/core/document/destinations/destinations';
import { useAppStore } from '@/hooks/useAppContext';
import { GridStage } from '../GridStage';
import { useDismissibleNotice } from '../useDismissibleNotice';

interface LiveNoteStageProps {
  model: GridModel;
  arrangement: GridArrangement;
}

/** The Note pads, which play over MIDI because the script takes no notes. */
export function LiveNoteStage({ model, arrangement }: LiveNoteStageProps): ReactElement {
  const { controller } = useSurfacePane();
  const snapshot = useSyncExternalStore(model.onSnapshot, model.getSnapshot);
  const destination =
    (snapshot.hasNotePort && findNoteDestination(controller)) || getMidiDestination(controller);
  const isOutputConnected = useAppStore(
    'runtime',
    ({ statuses }) =>
      statuses.get(controller.id)?.destinations.get(destination.id)?.status === 'connected'
  );
  const portNotice = useHostNotice({
    isHostOnline: true,
    waitingMessage: '',
    onShowSteps: () => undefined,
  });
  const needsPort = !isOutputConnected || destination.midiOutPort === undefined;
  const [notice, dismissNotice] = useDismissibleNotice(needsPort ? portNotice : undefined);
  return (
    <GridStage
      model={model}
      snapshot={snapshot}
      rotation="none"
      themeId={controller.themeId}
      arrangement={arrangement}
      topRow="arrows"
      notice={notice}
      onDismissNotice={dismissNotice}
    />
  );
}
