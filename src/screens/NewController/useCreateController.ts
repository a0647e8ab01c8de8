import { useRef } from 'react';

import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import {
  configureDestination,
  type DestinationSettings,
} from '@/core/document/destinations/destinations';
import { createUniqueName } from '@/core/document/controllerNames';
import {
  createControllerDocument,
  createPage,
  type NewDocumentOptions,
} from '@/core/document/createDocument';
import type { ThemeId } from '@/core/document/documentSchema';
import { getPageSizeForWindow } from '@/core/editor/edits/pageEdits';
import { getAllowedTheme } from '@/core/document/plans/allowedTheme';
import { createPortAssignment } from '@/core/runtime/destinationPorts';
import type { PortInfo } from '@/core/runtime/ports';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useUpgrade } from '@/hooks/useUpgrade';

/** Without `themeId`, the controller gets the default theme of Settings. */
export type ControllerChoice = Pick<
  NewDocumentOptions,
  'name' | 'type' | 'templateId' | 'pages' | 'completeDocument'
> & {
  themeId?: ThemeId;
};

/** Connects to the wired port when there is exactly one, because nothing else could be meant. */
function getDefaultPorts(ports: readonly PortInfo[]): DestinationSettings {
  const [port, ...otherPorts] = ports.filter(({ kind }) => kind === 'wired');
  if (!port || otherPorts.length > 0) return {};
  return {
    ...(port.hasInput && createPortAssignment('midiIn', port)),
    ...(port.hasOutput && createPortAssignment('midiOut', port)),
  };
}

/** Returns a function that adds the controller and replaces the picker with its first screen. */
export function useCreateController(): (choice: ControllerChoice) => void {
  const { services, stores } = useAppContext();
  const navigation = useAppNavigation();
  const openUpgrade = useUpgrade();
  const windowSize = useLayoutSize();
  const isCreating = useRef(false);

  async function createController(choice: ControllerChoice): Promise<void> {
    const library = stores.library.getState();
    const existingNames = library.entries.map(({ controller }) => controller.name);
    const themeId = choice.themeId ?? stores.settings.getState().settings.defaultThemeId;
    const isBlank = CONTROLLER_TYPES[choice.type].hasPages && !choice.pages;
    const blankPage = {
      ...createPage(services.createId(), 'Main'),
      ...getPageSizeForWindow(windowSize),
    };
    const document = createControllerDocument({
      ...choice,
      pages: isBlank ? [blankPage] : choice.pages,
      name: createUniqueName(choice.name, existingNames),
      themeId: getAllowedTheme(stores.plan.getState().plan, themeId),
      createId: services.createId,
      timestamp: services.clock.getTimestamp(),
    });
    const controller = configureDestination(
      document.controller,
      getDefaultPorts(stores.hub.listPorts())
    );

    isCreating.current = true;
    const result = await library.addDocument({ ...document, controller });
    if (result === 'limitReached') {
      isCreating.current = false;
      openUpgrade('controllerLimit', () => void createController(choice));
      return;
    }
    navigation.replace(isBlank ? 'Editor' : 'Surface', { controllerId: controller.id });
  }

  return (choice) => {
    // A second tap during the save must not add a second controller.
    if (!isCreating.current) void createController(choice);
  };
}
