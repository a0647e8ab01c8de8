import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import * as Reanimated from 'react-native-reanimated';

import { LoadingPlaceholder } from '../LoadingPlaceholder';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return { __esModule: true, ...actual, withRepeat: jest.fn(() => 1) };
});

test.each([
  [true, 1],
  [false, 0],
])('with a screen whose focus is %s, it starts %i animations', (isFocused, expectedCount) => {
  jest.mocked(Reanimated.withRepeat).mockClear();
  const navigation = { isFocused: () => isFocused, addListener: () => () => undefined };
  render(
    <NavigationContext value={navigation}>
      <LoadingPlaceholder />
    </NavigationContext>
  );
  expect(Reanimated.withRepeat).toHaveBeenCalledTimes(expectedCount);
});
