import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { ListRow } from '../../components/common/ListRow';
import { ModalSheet } from '../../components/common/ModalSheet';
import { OutlinedCard } from '../../components/common/OutlinedCard';
import { getErrorMessage } from '../../core/common/errors';
import type { Controller, ControllerDocument } from '../../core/controller/documentSchema';
import { useAppContext, useAppStore } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import { useUpgrade } from '../../hooks/useUpgrade';
import { addBankToController } from '../../stores/addBankToController';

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
    setIsOpen(false);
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
    // After a failed write the storage banner speaks instead.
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
      <ModalSheet
        isVisible={isOpen}
        title="Add the bank to"
        placement="side"
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <FlatList
          data={controllers}
          initialNumToRender={16}
          renderItem={({ item, index }) => (
            <ListRow title={item.name} hasDivider={index > 0} onPress={() => void addBank(item)} />
          )}
        />
      </ModalSheet>
    </OutlinedCard>
  );
}
