import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import { getErrorMessage } from '@/core/common/errors';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToast } from '@/hooks/useToast';
import { useUpgrade } from '@/hooks/useUpgrade';
import { addBankToController } from '@/stores/addBankToController';

interface AddBankCardProps {
  document: ControllerDocument;
  isDisabled: boolean;
}

/** Adds the imported bank to a modular controller that the user picks. Hidden when there is none. */
export function AddBankCard({ document, isDisabled }: AddBankCardProps): ReactElement | null {
  const { stores } = useAppContext();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const openUpgrade = useUpgrade();
  const entries = useAppStore('library', (state) => state.entries);
  const [isOpen, setIsOpen] = useState(false);
  const controllers = entries
    .map(({ controller }) => controller)
    .filter(({ type }) => type === 'modular');
  if (controllers.length === 0) return null;

  async function addBank(controller: Controller): Promise<void> {
    const { id: controllerId, name } = controller;
    const result = await addBankToController(stores, controllerId, document).catch(
      (error: unknown) => ({
        status: 'refused' as const,
        message: `${name} could not be opened: ${getErrorMessage(error)}`,
      })
    );
    if (result.status === 'refused') return showToast(result.message, { tone: 'error' });
    if (result.status === 'locked')
      return openUpgrade(result.feature, () => void addBank(controller));
    if (result.status === 'drafted') {
      navigation.replace('Editor', { controllerId });
      return showToast('Added the bank to your unsaved changes. Save to play it.');
    }
    navigation.popTo('Tabs', { screen: 'Library' });
    // After a failed write the storage banner reports the result.
    if (result.status === 'saved') showToast(`Added the bank to ${name}.`, { tone: 'success' });
  }

  return (
    <OutlinedCard>
      <ListRow
        icon="view-grid-plus-outline"
        title="Add to an existing controller"
        subtitle="The bank goes where there is room. Nothing else moves."
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isVisible={isOpen}
        title="Add the bank to"
        items={controllers.map((controller) => ({
          label: controller.name,
          icon: CONTROLLER_TYPE_VIEWS.modular.icon,
          onSelect: () => void addBank(controller),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </OutlinedCard>
  );
}
