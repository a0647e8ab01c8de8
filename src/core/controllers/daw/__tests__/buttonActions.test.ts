import { setUpDawSurface } from '@tests/dawSurface';
import { createActionEvent } from '@/core/eventTypes/actionEvents';

function setUpButton(action, trigger = 'press') {
  const events = [createActionEvent('action', action, { trigger })];
  const customButtons = { click: { label: 'Show', color: '#FF7A33', events } };
  const surface = setUpDawSurface({}, 'logic', { customButtons });
  const requests = [];
  surface.model.onAppRequest((request) => requests.push(request));
  return { ...surface, requests };
}

test.each([
  [{ kind: 'panic' }, { type: 'panic' }],
  [
    { kind: 'openController', targetId: 'rig' },
    { type: 'openController', controllerId: 'rig' },
  ],
])('a custom button runs %j once, and sends nothing to the host', (action, expected) => {
  const { tapControl, requests, sentMidi } = setUpButton(action);
  tapControl('Show');
  expect([requests, sentMidi]).toEqual([[expected], []]);
});

test('a custom button runs no release action when the surface is left', () => {
  const { touch, getCenter, model, requests } = setUpButton({ kind: 'panic' }, 'release');
  touch('down', getCenter('Show'));
  model.releaseAll();
  expect(requests).toEqual([]);
});
