import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { MenuSheet, type SheetMenuItem } from '@/components/sheets/MenuSheet';
import { addDestination } from '@/core/document/destinations/destinations';
import {
  type DestinationProtocol,
  MAX_DESTINATION_COUNT,
} from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { useAppContext } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { PROTOCOL_APPEARANCES } from './deviceAppearance';

interface AddDeviceButtonProps {
  controller: Controller;
  onAdd: (destinationId: string) => void;
}

export function AddDeviceButton({ controller, onAdd }: AddDeviceButtonProps): ReactElement {
  const { services, stores } = useAppContext();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    if (controller.destinations.length < MAX_DESTINATION_COUNT) setIsOpen(true);
    else
      showToast(`A controller can have at most ${MAX_DESTINATION_COUNT} devices.`, {
        tone: 'warning',
      });
  }

  function createItem(protocol: DestinationProtocol, description: string): SheetMenuItem {
    const { name, icon } = PROTOCOL_APPEARANCES[protocol];
    const isFirst = !controller.destinations.some((other) => other.protocol === protocol);
    return {
      label: `${name} device`,
      description,
      icon,
      feature: isFirst ? 'osc' : 'multipleDestinations',
      onSelect() {
        const destinationId = services.createId();
        void stores.library.getState().updateDocument(controller.id, (document) => ({
          ...document,
          controller: addDestination(document.controller, protocol, destinationId),
        }));
        onAdd(destinationId);
      },
    };
  }

  return (
    <>
      <ActionButton label="Add device" icon="plus" variant="tonal" onPress={openMenu} />
      <MenuSheet
        isVisible={isOpen}
        title="Add device"
        subtitle="Each control can then send to a device of its own."
        items={[
          createItem('midi', 'Another instrument, interface or computer'),
          createItem('osc', 'A mixer, lighting desk or app on your network'),
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
