import { setUpDawSurface } from '@tests/dawSurface';
import { flushPromises } from '@tests/manualClock';
import { createEvent } from '@/core/eventTypes/createEvent';

const CLICK_ID = 'click';
const LONG_PRESS = { assignmentGesture: 'longPress' } as const;

function setUpCustomButton(event, options = {}) {
  const customButtons = { [CLICK_ID]: { label: 'Talkback', color: '#FF7A33', events: [event] } };
  return setUpDawSurface(options, 'logic', { customButtons });
}

describe('with the long press', () => {
  test.each([100, 600])("Reaper's Redo is sent inside a Shift that lifts after %i ms", (holdMs) => {
    const { touch, tapControl, getCenter, clock, sentMidi } = setUpDawSurface(LONG_PRESS, 'reaper');
    tapControl('Utility tab');
    const redoCenter = getCenter('Undo');
    touch('down', getCenter('Shift'), 0);
    clock.advance(holdMs);
    touch('down', redoCenter, 1);
    touch('up', getCenter('Shift'), 0);
    touch('up', redoCenter, 1);
    expect(sentMidi).toEqual(['90 46 7F', '90 51 7F', '90 46 00', '90 51 00']);
  });

  test('a button sends on touch-down while a modifier is latched', () => {
    const { touch, tapControl, getCenter, sentMidi } = setUpDawSurface(LONG_PRESS);
    tapControl('Shift');
    touch('down', getCenter('Click'));
    expect(sentMidi).toEqual(['90 46 7F', '90 59 7F']);
  });

  test('sliding off a button cancels the tap and the long press', () => {
    const { touch, getCenter, clock, sentMidi, onOpenAssignment } = setUpDawSurface(LONG_PRESS);
    touch('down', getCenter('Click'));
    touch('move', getCenter('Fader 1'));
    touch('up', getCenter('Fader 1'));
    clock.advance(600);
    expect([sentMidi, onOpenAssignment.mock.calls]).toEqual([[], []]);
  });

  test('Bank Right is on while held beside a finger on a fader', () => {
    const { touch, getCenter, clock, sentMidi, onOpenAssignment } = setUpDawSurface(LONG_PRESS);
    touch('down', getCenter('Fader 1'), 0);
    touch('down', getCenter('Bank Right'), 1);
    clock.advance(600);
    expect([sentMidi, onOpenAssignment.mock.calls]).toEqual([['90 68 7F', '90 2F 7F'], []]);
  });

  test('a waiting button is sent before a second finger acts', () => {
    const { touch, getCenter, sentMidi } = setUpDawSurface(LONG_PRESS);
    touch('down', getCenter('Click'), 0);
    touch('down', getCenter('Shift'), 1);
    touch('up', getCenter('Click'), 0);
    expect(sentMidi).toEqual(['90 59 7F', '90 46 7F', '90 59 00']);
  });

  test('a custom CC button is on while held', () => {
    const event = createEvent('event', 'cc', { channel: 16, number: 20 });
    const { touch, getCenter, clock, sentMidi } = setUpCustomButton(event, LONG_PRESS);
    touch('down', getCenter('Talkback'));
    clock.advance(600);
    expect(sentMidi).toEqual(['BF 14 7F']);
  });

  test('a custom button without an off message opens its assignment', () => {
    const event = createEvent('event', 'programChange', { channel: 16 });
    const { touch, getCenter, clock, onOpenAssignment } = setUpCustomButton(event, LONG_PRESS);
    touch('down', getCenter('Talkback'));
    clock.advance(600);
    expect(onOpenAssignment.mock.calls).toEqual([[CLICK_ID]]);
  });
});

test('a fader that was dragged while the port was lost resumes from the value last sent', () => {
  const { touch, getCenter, model, receive } = setUpDawSurface();
  const { x, y } = getCenter('Fader 1');
  receive('E0 6C 40');
  touch('down', { x, y });
  model.handleDisconnect();
  touch('move', { x, y: y - 150 });
  model.handleConnect();
  touch('move', { x, y: y - 152 });
  expect(model.faders.getFaderValue(0)).toBeGreaterThan(8300);
  expect(model.faders.getFaderValue(0)).toBeLessThan(8500);
});

test.each(['V-pot 1', 'Fader 1', 'Jog wheel'])('%s sends nothing in Customize mode', (label) => {
  const surface = setUpDawSurface({ assignmentGesture: 'tap' });
  const { x, y } = surface.getCenter(label);
  surface.tapControl(label);
  surface.touch('down', { x: x + 10, y });
  surface.touch('move', { x, y: y - 40 });
  surface.findControl(label).accessibility[0].adjust?.(1);
  expect(surface.sentMidi).toEqual([]);
});

test('a swipe along Solo in one touch event presses every strip in order', () => {
  const { touch, getCenter, sentMidi } = setUpDawSurface();
  touch('down', getCenter('Solo 1'));
  touch('move', getCenter('Solo 8'));
  expect(sentMidi.filter((hex) => hex.endsWith('7F'))).toEqual(
    ['08', '09', '0A', '0B', '0C', '0D', '0E', '0F'].map((note) => `90 ${note} 7F`)
  );
});

test('a custom OSC button says that it has no host', () => {
  const { getVisual } = setUpCustomButton(createEvent('event', 'osc', {}));
  expect(getVisual('Talkback')).toMatchObject({ detail: 'No host' });
});

test('a tab names the latched modifier that it hides', () => {
  const { tapControl, getVisual } = setUpDawSurface({}, 'cubase');
  tapControl('Utility tab');
  tapControl('Shift');
  tapControl('Auto tab');
  expect(getVisual('Utility tab')).toMatchObject({ label: 'Shift on', isLit: true });
});

test('a finger that lands on a fader during a scan continues from the level after it', async () => {
  const { model, clock, receive, touch, getCenter } = setUpDawSurface();
  const { x, y } = getCenter('Fader 1');
  receive('F0 00 00 66 14 12 00 56 6F 78 F7', 'E0 00 70');
  void model.trackFinder.scan();
  touch('down', { x, y });
  touch('move', { x, y: y - 30 });
  receive('E0 00 20');
  while (model.trackFinder.getState().activity === 'scanning') {
    clock.advance(100);
    await flushPromises();
  }
  touch('move', { x, y: y - 31 });
  expect(model.faders.getFaderValue(0) >> 7).toBe(0x20);
});
