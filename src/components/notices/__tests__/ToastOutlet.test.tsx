import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createDevServices } from '@dev/createDevServices';
import { AppContext } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { getAppStores } from '@/stores/appStores';
import { SheetToastLayer } from '../ToastLayer';
import { ToastOutlet } from '../ToastOutlet';

const services = createDevServices();
const APP_CONTEXT = { services, stores: getAppStores(services), windowId: 'main' };
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function ToastButton() {
  const showToast = useToast();
  const action = { label: 'Undo', onPress: () => undefined };
  return <Text onPress={() => showToast('Copied', { action })}>Copy</Text>;
}

function TestWindow({ isSheetOpen = false }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <AppContext value={APP_CONTEXT}>
        <ToastOutlet>
          <ToastButton />
          <View testID="sheet">{isSheetOpen && <SheetToastLayer />}</View>
        </ToastOutlet>
      </AppContext>
    </SafeAreaProvider>
  );
}

test('draws the toast once, in the open sheet', () => {
  render(<TestWindow isSheetOpen />);
  fireEvent.press(screen.getByText('Copy'));
  expect(screen.getByText('Copied')).toBe(within(screen.getByTestId('sheet')).getByText('Copied'));
});

test('keeps the toast when its sheet closes', () => {
  render(<TestWindow isSheetOpen />);
  fireEvent.press(screen.getByText('Copy'));
  screen.rerender(<TestWindow />);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test.each([
  ['stays where the system allows unlimited time', undefined, 1],
  ['closes after the timeout of the system', 8_000, 0],
])('a toast with an action %s', async (_name, timeoutMs, expectedCount) => {
  jest.spyOn(services.device, 'getActionTimeoutMs').mockResolvedValueOnce(timeoutMs);
  render(<TestWindow />);
  fireEvent.press(screen.getByText('Copy'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.queryAllByText('Copied')).toHaveLength(expectedCount);
});
