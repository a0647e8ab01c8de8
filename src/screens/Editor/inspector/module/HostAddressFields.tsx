import { memo, type ReactElement, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { getOscDestination } from '@/core/document/destinations/destinations';
import type { HostAddresses } from '@/core/moduleKinds/appearanceFields';
import { useFeatureGate } from '@/hooks/useFeature';
import { useLibraryController } from '@/hooks/controller/useLibraryController';
import { palette } from '@/theme/tokens';
import { useWorkspace } from '../../workspace';
import {
  createModuleComparison,
  type ModuleFieldsProps,
  useModuleForm,
} from '../../moduleFields/useModuleForm';

const TITLE = 'Change over OSC';

const ADDRESS_FIELDS = [
  { property: 'label', name: 'Label', hint: 'Send a text.' },
  { property: 'color', name: 'Color', hint: 'Send a name, #FF7A33, or red, green and blue.' },
  { property: 'visible', name: 'Visibility', hint: 'Send 0 to hide it, and 1 to show it.' },
] as const;

function AddressFields({ module }: ModuleFieldsProps): ReactElement[] {
  const form = useModuleForm(module);
  const baseAddress = module.events.find(({ type }) => type === 'osc')?.oscAddress ?? '/control';

  function replaceAddress(property: keyof HostAddresses, text: string): HostAddresses | undefined {
    const addresses = { ...module.hostAddresses, [property]: text.trim() || undefined };
    return Object.values(addresses).some(Boolean) ? addresses : undefined;
  }

  return ADDRESS_FIELDS.map(({ property, name, hint }) => (
    <BufferedTextField
      key={property}
      label={`${name} address`}
      placeholder={`Such as ${baseAddress}/${property}`}
      hint={hint}
      isMonospace
      {...form.bindValue(
        `hostAddresses.${property}`,
        module.hostAddresses?.[property],
        (text: string) => ({ hostAddresses: replaceAddress(property, text) })
      )}
    />
  ));
}

/** Renders nothing for a user who has not met OSC: without an OSC device, event or address. */
export const HostAddressFields = memo(
  function HostAddressFields({ module }: ModuleFieldsProps): ReactElement | null {
    const controller = useLibraryController(useWorkspace().controllerId);
    const requireFeature = useFeatureGate();
    const [isOpen, setIsOpen] = useState(false);
    const hasOscDevice = controller !== undefined && getOscDestination(controller) !== undefined;
    const usesOsc = hasOscDevice || module.events.some(({ type }) => type === 'osc');
    if (!usesOsc && !module.hostAddresses && !isOpen) return null;
    const setFields = ADDRESS_FIELDS.filter(({ property }) => module.hostAddresses?.[property]);
    return (
      <>
        <ListRow
          title={TITLE}
          subtitle={setFields.map(({ name }) => name).join(', ') || 'Off'}
          icon="import"
          feature="osc"
          onPress={() => requireFeature('osc', () => setIsOpen(true))}
        />
        <ModalSheet
          isVisible={isOpen}
          title={TITLE}
          placement="side"
          maxWidth={440}
          onClose={() => setIsOpen(false)}
        >
          <AppText color={palette.textSecondary}>
            While you play, your computer can rename, color and hide this module. The saved layout
            does not change.
          </AppText>
          <AddressFields module={module} />
        </ModalSheet>
      </>
    );
  },
  createModuleComparison(['label', 'color', 'x', 'y', 'w', 'h'])
);
