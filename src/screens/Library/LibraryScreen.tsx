import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { EmptyState } from '@/components/notices/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useNewController } from '@/hooks/controller/useNewController';
import type { TabRoutes } from '@/routes/routes';
import { spacing } from '@/theme/tokens';
import { ControllerCardList } from './ControllerCardList';
import { CountMeter } from './CountMeter';
import { EmptyLibrary } from './EmptyLibrary';
import { LibrarySkeleton } from './LibrarySkeleton';

export function LibraryScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Library'>): ReactElement {
  const { sizeClass } = useLayoutSize();
  const { status, failure, start } = useAppStore('startup', (state) => state);
  const isEmpty = useAppStore(
    'library',
    ({ entries, damagedIds }) => entries.length + damagedIds.length === 0
  );
  const message = route.params?.message;

  if (status !== 'ready') {
    return (
      <ScreenFrame title="Library">
        {status === 'loading' ? (
          <LibrarySkeleton />
        ) : (
          <EmptyState
            icon="database-alert-outline"
            title="Your library could not be opened"
            message={`Nothing was changed or deleted. Try again, or restart this device. The cause was: ${failure}`}
            action={{ label: 'Retry', icon: 'refresh', onPress: () => void start() }}
          />
        )}
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title="Library"
      subtitle={sizeClass === 'regular' && !isEmpty ? 'Tap a controller to play it' : undefined}
      isScrollable={isEmpty}
      actions={<LibraryActions isLibraryEmpty={isEmpty} />}
    >
      {sizeClass === 'compactPortrait' && (
        <ChromeTextScale>
          <CountMeter />
        </ChromeTextScale>
      )}
      {message ? (
        <ChromeTextScale>
          <NoticeBanner
            tone="warning"
            message={message}
            onDismiss={() => navigation.setParams({ message: undefined })}
          />
        </ChromeTextScale>
      ) : null}
      {isEmpty ? <EmptyLibrary /> : <ControllerCardList />}
    </ScreenFrame>
  );
}

function LibraryActions({ isLibraryEmpty }: { isLibraryEmpty: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { startNewController } = useNewController();
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  const ImportButton = isNarrow ? IconButton : ActionButton;
  return (
    <>
      {!isNarrow && <CountMeter style={styles.headerMeter} />}
      <ImportButton
        label="Import"
        icon="tray-arrow-down"
        onPress={() => navigation.navigate('Import')}
      />
      <ActionButton
        label="New"
        icon="plus"
        variant={isLibraryEmpty ? 'secondary' : 'primary'}
        onPress={startNewController}
      />
    </>
  );
}

const styles = StyleSheet.create({ headerMeter: { marginRight: spacing.lg } });
