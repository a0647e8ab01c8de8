import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ControllerRuntime } from '@/core/controllers/createControllerRuntime';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import {
  type LoadFailureCause,
  useControllerRuntime,
} from '@/hooks/controller/useControllerRuntime';
import { findEntry } from '@/stores/libraryEntry';
import { palette } from '@/theme/tokens';
import { EmptyState } from '@/components/notices/EmptyState';
import { LoadingPlaceholder } from '@/components/notices/LoadingPlaceholder';
import { ScreenFrame } from '@/components/layout/ScreenFrame';

const FAILURE_TEXTS: Record<LoadFailureCause, { title: string; message: string }> = {
  newer: {
    title: 'This controller needs an app update',
    message:
      'A newer version of Faderloom saved it. It is kept as it is. Update the app to open it.',
  },
  damaged: {
    title: 'This controller is damaged',
    message:
      'Part of it cannot be read. Its data is kept as it is, and your other controllers are not affected. Import a shared copy or a backup to get it back.',
  },
  storage: {
    title: 'Could not open this controller',
    message: 'The storage of this device did not answer. Nothing was changed.',
  },
};

export interface LoadedController {
  document: ControllerDocument;
  runtime: ControllerRuntime;
}

interface ControllerLoaderProps {
  controllerId: string;
  children: (controller: LoadedController) => ReactNode;
}

/** Renders `children` once the controller is loaded and running, and every other state until then. */
export function ControllerLoader({ controllerId, children }: ControllerLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const state = useControllerRuntime(controllerId);
  const name = useAppStore(
    'library',
    ({ entries }) => findEntry(entries, controllerId)?.controller.name
  );
  if (state.status === 'ready') return <>{children(state)}</>;

  const showLibrary = {
    label: 'Go to the Library',
    onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
  };
  return (
    <ScreenFrame title={name ?? 'Controller'} hasBackButton>
      {state.status === 'loading' && (
        <LoadingPlaceholder label="Opening the controller" style={styles.placeholder} />
      )}
      {state.status === 'missing' && (
        <EmptyState
          icon="file-question-outline"
          title="This controller is gone"
          message="It was deleted, perhaps in another window."
          action={showLibrary}
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          {...FAILURE_TEXTS[state.cause]}
          action={{ label: 'Try again', onPress: state.retry }}
          secondaryAction={showLibrary}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // The default fill would be a bright flash at this size, on a dark stage.
  placeholder: { flexGrow: 1, minHeight: 200, backgroundColor: palette.surfaceCard },
});
