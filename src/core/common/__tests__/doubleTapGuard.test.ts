import { createDoubleTapGuard } from '../doubleTapGuard';

const position = { x: 100, y: 100 };
const deletion = { timeMs: 0, isDestructive: true, position };

test.each([
  ['a destructive button is rejected', { timeMs: 200, isDestructive: true }, false],
  ['a button at its position is rejected', { timeMs: 200, isDestructive: false, position }, false],
  [
    'a distant button counts',
    { timeMs: 200, isDestructive: false, position: { x: 0, y: 0 } },
    true,
  ],
  ['a destructive button counts after the timeout', { ...deletion, timeMs: 500 }, true],
])('after a destructive press, %s', (_name, press, isAccepted) => {
  const acceptPress = createDoubleTapGuard();
  acceptPress(deletion);
  expect(acceptPress(press)).toBe(isAccepted);
});

test('quick presses of a button that is not destructive count', () => {
  const acceptPress = createDoubleTapGuard();
  acceptPress({ timeMs: 0, isDestructive: false, position });
  expect(acceptPress({ timeMs: 100, isDestructive: false, position })).toBe(true);
});

test.each([
  ['a button at its position is rejected', { isDestructive: false, position }, false],
  ['a distant destructive button counts', { isDestructive: true, position: { x: 0, y: 0 } }, true],
])('after a press that leaves the screen, %s', (_name, press, isAccepted) => {
  const acceptPress = createDoubleTapGuard();
  acceptPress({ timeMs: 0, isDestructive: false, leavesScreen: true, position });
  expect(acceptPress({ ...press, timeMs: 200 })).toBe(isAccepted);
});
