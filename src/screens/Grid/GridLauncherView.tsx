import { type ReactElement, useState } from 'react';

import type { GridModel } from '@/core/controllers/grid/gridModel';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { isLiveHost } from '@/core/document/gridStateSchema';
import { LaunchpadView } from './LaunchpadView';
import { LiveSessionView } from './Live/LiveSessionView';
import { LiveSetupSheet } from './Live/LiveSetupSheet';

interface GridLauncherViewProps {
  document: ControllerDocument;
  model: GridModel;
}

/** Owns the Live set-up, which outlasts the change of host that it makes. */
export function GridLauncherView({ document, model }: GridLauncherViewProps): ReactElement {
  const [isSettingUpLive, setIsSettingUpLive] = useState(false);
  const isLive = isLiveHost(document);
  const HostView = isLive ? LiveSessionView : LaunchpadView;
  return (
    <>
      <HostView document={document} model={model} onSetUpLive={() => setIsSettingUpLive(true)} />
      {isSettingUpLive && (
        <LiveSetupSheet
          session={model.live}
          isLive={isLive}
          onClose={() => setIsSettingUpLive(false)}
        />
      )}
    </>
  );
}
