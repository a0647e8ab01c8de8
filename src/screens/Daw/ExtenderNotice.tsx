import { type ReactElement, useSyncExternalStore } from 'react';

import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { type DawSettings, getHostName } from '@/core/controllers/daw/dawSettings';
import { EXTENDER_DESTINATION_ID, findExtenderDestination } from '@/core/document/destinations';
import { useAppNavigation } from '@/hooks/useAppNavigation';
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
  if (!isWaiting) return null;
  const destination = findExtenderDestination(controller);
  const hasPorts = destination?.midiInPort !== undefined && destination.midiOutPort !== undefined;
  const openSettings = (): void =>
    navigation.navigate('TemplateSettings', { controllerId: controller.id });
  return (
    <DisplayNotice
      icon={hasPorts ? 'timer-sand' : 'midi-port'}
      hue={hasPorts ? palette.statusWaiting : palette.accent}
      title={hasPorts ? 'No answer for these strips' : 'Choose a second port'}
      message={
        hasPorts
          ? `Add the second port in ${getHostName(settings)}.`
          : 'These strips need their own.'
      }
      action={isLocked ? undefined : { label: 'Set up', onPress: openSettings }}
    />
  );
}
