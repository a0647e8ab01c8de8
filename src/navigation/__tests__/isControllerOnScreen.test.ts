import { isControllerOnScreen } from '@/routes/isControllerOnScreen';

const SURFACE = { key: 'surface', name: 'Surface', params: { controllerId: 'synth' } };

test.each([
  ['Presets', 'synth', true],
  ['Notes', 'synth', true],
  ['ControllerConnections', 'synth', true],
  ['Monitor', undefined, true],
  ['Presets', 'drums', false],
  ['Editor', 'synth', false],
])('under %s of controller %s: %s', (name, controllerId, expected) => {
  const routes = [SURFACE, { key: 'top', name, params: { controllerId } }];
  expect(isControllerOnScreen(routes, 'surface', 'synth')).toBe(expected);
});

test('is false once the route has left the stack', () => {
  expect(isControllerOnScreen([{ key: 'tabs', name: 'Tabs' }], 'surface', 'synth')).toBe(false);
});
