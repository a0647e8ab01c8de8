import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import type { Guide } from '@/content/guides/Guide';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNewController } from '@/hooks/controller/useNewController';

/** Leads from the end of a guide to the screen where its steps begin. */
export function GuideNextStep({ guide }: { guide: Guide }): ReactElement {
  const navigation = useAppNavigation();
  const { startNewController } = useNewController();
  // Ports are chosen for a controller, so an empty library needs one first.
  const hasControllers = useAppStore('library', ({ entries }) => entries.length > 0);
  const isAboutPorts = guide.category === 'connection' || guide.id === 'troubleshooting';
  return isAboutPorts && hasControllers ? (
    <ActionButton
      label="Open Connections"
      icon="midi-port"
      variant="primary"
      onPress={() => navigation.popTo('Tabs', { screen: 'Connections' })}
    />
  ) : (
    <ActionButton
      label="New controller"
      icon="plus"
      variant="primary"
      onPress={startNewController}
    />
  );
}
