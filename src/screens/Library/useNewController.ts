import { canAddController } from '../../core/plans/features';
import { useAppStore } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** `startNewController` opens the type picker, or Plans when the library is at its limit. */
export function useNewController(): { isLibraryFull: boolean; startNewController: () => void } {
  const navigation = useAppNavigation();
  const plan = useAppStore('plan', (state) => state.plan);
  const isLibraryFull = useAppStore(
    'library',
    ({ entries }) => !canAddController(plan, entries.length)
  );
  return {
    isLibraryFull,
    startNewController() {
      if (isLibraryFull) navigation.navigate('Upgrade', { reason: 'controllerLimit' });
      else navigation.navigate('NewController');
    },
  };
}
