import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

const announceMock = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility
);
const listAnnouncements = () => announceMock.mock.calls.map(([text]) => text);

beforeEach(() => {
  announceMock.mockClear();
  jest.mocked(AccessibilityInfo.addEventListener).mockClear();
});

test('a toast is announced once', async () => {
  await renderApp({ library: 1, modules: 1 });
  await pressButtons('Actions for Controller 1', 'Duplicate');
  await screen.findByText('Duplicated “Controller 1”.');
  expect(listAnnouncements()).toEqual(['Duplicated “Controller 1”.']);
});

test('the error of a field is announced', async () => {
  await renderApp({ library: 1, modules: 1 });
  await pressButtons('Actions for Controller 1', 'Rename');
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), '');
  await pressButtons('Rename');
  expect(listAnnouncements()).toEqual(['Enter a name.']);
});

test('a failed purchase is announced only by the screen in front', async () => {
  const { services } = await renderApp({ library: 4, modules: 1 });
  for (const name of ['Plans', 'Library']) {
    await pressElement('tab', name);
  }
  await pressButtons('New');
  services.billing.failure = 'refused';
  await pressButtons('Unlock DAW for $14.99');
  await screen.findByText('The purchase did not go through');
  expect(listAnnouncements()).toEqual([expect.stringContaining('The store declined it.')]);
});

test('a locked control names the plan that it needs', async () => {
  await renderApp({ library: 1, modules: 1 });
  await pressButtons('Actions for Controller 1');
  expect(screen.getByRole('button', { name: 'Save to cloud' })).toHaveProp(
    'accessibilityHint',
    'Needs PRO'
  );
});

test('the escape gesture closes a sheet', async () => {
  await renderApp({ library: 1, modules: 1 });
  await pressButtons('Actions for Controller 1');
  await fireEventAsync(screen.getByRole('button', { name: 'Rename' }), 'accessibilityEscape');
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});

test('screens fade instead of sliding once reduced motion is turned on', async () => {
  await renderApp();
  await pressButtons('New');
  const getAnimation = () =>
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.stackAnimation;
  expect(getAnimation()).toBe('default');

  const subscriptions = jest.mocked(AccessibilityInfo.addEventListener).mock.calls as unknown as [
    string,
    (isEnabled: boolean) => void,
  ][];
  act(() => subscriptions.find(([eventName]) => eventName === 'reduceMotionChanged')?.[1](true));
  expect(getAnimation()).toBe('fade');
});
