import { type ReactElement, useSyncExternalStore } from 'react';

import type { SurfaceNotice } from '@/components/host/useHostNotice';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { type DawSettings, getHostName } from '@/core/controllers/daw/dawSettings';
import {
  EXTENDER_DESTINATION_ID,
  findExtenderDestination,
} from '@/core/document/destinations/destinations';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConnectionSummary } from '@/hooks/connections/usePorts';
import { palette } from '@/theme/tokens';
import { DisplayNotice } from './DisplayNotice';

interface ExtenderNoticeProps {
  model: DawModel;
  settings: DawSettings;
}

/** Says what to do while the DAW answers on the first port pair but not on the second. */
export function ExtenderNotice({ model, settings }: ExtenderNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { controller, isLocked } = useSurfacePane();
  const isWaiting = useSyncExternalStore(
    model.onHostChange,
    () => model.isHostOnline() && !model.isHostOnline(EXTENDER_DESTINATION_ID)
  );
  const { unavailableDestinations } = useConnectionSummary(controller);
  if (!isWaiting) return null;

  function getNotice(): SurfaceNotice {
    const destination = findExtenderDestination(controller);
    if (destination?.midiInPort === undefined || destination.midiOutPort === undefined) {
      return {
        icon: 'midi-port',
        hue: palette.accent,
        title: 'Choose a second port',
        message: 'These strips need their own.',
      };
    }
    if (unavailableDestinations.includes(destination)) {
      return {
        icon: 'lan-disconnect',
        hue: palette.statusLost,
        title: 'Second port lost',
        message: 'It reconnects by itself.',
      };
    }
    return {
      icon: 'timer-sand',
      hue: palette.statusWaiting,
      title: 'No answer for these strips',
      message: `Add the second port in ${getHostName(settings)}.`,
    };
  }

  const openSettings = (): void =>
    navigation.navigate('TemplateSettings', { controllerId: controller.id });
  return (
    <DisplayNotice
      {...getNotice()}
      action={isLocked ? undefined : { label: 'Set up', onPress: openSettings }}
    />
  );
}
