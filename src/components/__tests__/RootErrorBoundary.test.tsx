import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createDevServices } from '@dev/createDevServices';
import { AppContext } from '@/hooks/useAppContext';
import { getAppStores } from '@/stores/appStores';
import { RootErrorBoundary } from '@/components/RootErrorBoundary';

test('Try again renders the children again after an error', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createDevServices();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Library</Text>;
  }
  render(
    <AppContext value={{ services, stores: getAppStores(services), windowId: 'main' }}>
      <RootErrorBoundary>
        <FailingScreen />
      </RootErrorBoundary>
    </AppContext>
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Library')).toBeOnTheScreen();
  consoleError.mockRestore();
});
