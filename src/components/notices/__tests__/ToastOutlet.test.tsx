import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useToast } from '@/hooks/useToast';
import { SheetToastLayer } from '../ToastLayer';
import { ToastOutlet } from '../ToastOutlet';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function ToastButton() {
  const showToast = useToast();
  return <Text onPress={() => showToast('Copied')}>Copy</Text>;
}

function TestWindow({ sheetIds }: { sheetIds: string[] }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <ToastOutlet>
        <ToastButton />
        {sheetIds.map((id) => (
          <View key={id} testID={id}>
            <SheetToastLayer />
          </View>
        ))}
      </ToastOutlet>
    </SafeAreaProvider>
  );
}

test('draws the toast once, in the sheet that opened last', () => {
  render(<TestWindow sheetIds={['first']} />);
  screen.rerender(<TestWindow sheetIds={['first', 'second']} />);
  fireEvent.press(screen.getByText('Copy'));
  expect(screen.getAllByText('Copied')).toHaveLength(1);
  expect(within(screen.getByTestId('second')).getByText('Copied')).toBeOnTheScreen();
});

test('keeps the toast when its sheet closes', () => {
  render(<TestWindow sheetIds={['first']} />);
  fireEvent.press(screen.getByText('Copy'));
  screen.rerender(<TestWindow sheetIds={[]} />);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
