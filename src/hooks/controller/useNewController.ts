import { canAddController } from '@/core/document/plans/features';
import { useAppStore } from '../useAppContext';
import { useAppNavigation } from '../useAppNavigation';
import { useUpgrade } from '../useUpgrade';

/** `startNewController` opens the type picker, or Plans when the library is at its limit. */
export function useNewController(): { isLibraryFull: boolean; startNewController: () => void } {
  const navigation = useAppNavigation();
  const openUpgrade = useUpgrade();
  const plan = useAppStore('plan', (state) => state.plan);
  const isLibraryFull = useAppStore(
    'library',
    ({ entries }) => !canAddController(plan, entries.length)
  );
  return {
    isLibraryFull,
    startNewController() {
      const openTypePicker = (): void => navigation.navigate('NewController');
      if (isLibraryFull) openUpgrade('controllerLimit', openTypePicker);
      else openTypePicker();
    },
  };
}
