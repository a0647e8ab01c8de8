import { setUpDawSurface } from '@tests/dawSurface';
import type { DawTemplateId } from '@/core/document/dawStateSchema';

test('grabbing a fader away from its cap sends only the touch', () => {
  const { touch, getCenter, sentMidi } = setUpDawSurface();
  touch('down', getCenter('Fader 2'));
  expect(sentMidi).toEqual(['90 69 7F']);
});

test('a drag away from the fader moves it in finer steps', () => {
  const measureDrag = (sidewaysDistance: number) => {
    const { touch, getCenter, model } = setUpDawSurface();
    const { x, y } = getCenter('Fader 1');
    touch('down', { x, y });
    touch('move', { x: x + sidewaysDistance, y: y - 100 });
    return model.faders.getFaderValue(0);
  };
  expect(measureDrag(300)).toBeLessThan(measureDrag(0) / 5);
});

test.each([
  ['logic', 'E0 1B 61'],
  ['ardour', 'E0 08 64'],
  ['generic', 'E0 1C 63'],
] as const)("a double tap sends %s's 0 dB while touched", (templateId, expectedMessage) => {
  const { tapControl, sentMidi } = setUpDawSurface({}, templateId);
  tapControl('Fader 1');
  tapControl('Fader 1');
  expect(sentMidi.slice(2)).toEqual(['90 68 7F', expectedMessage, '90 68 00']);
});

test('a swipe along the Mute row presses each Mute once and nothing between them', () => {
  const { touch, getCenter, sentMidi } = setUpDawSurface();
  touch('down', getCenter('Mute 1'));
  for (const label of ['Select 1', 'Mute 2', 'Select 2', 'Mute 3']) touch('move', getCenter(label));
  touch('up', getCenter('Mute 3'));
  expect(sentMidi).toEqual(
    ['10', '11', '12'].flatMap((note) => [`90 ${note} 7F`, `90 ${note} 00`])
  );
});

test('tapping a V-pot pushes it', () => {
  const { tapControl, sentMidi } = setUpDawSurface();
  tapControl('V-pot 3');
  expect(sentMidi).toEqual(['90 22 7F', '90 22 00']);
});

test('a V-pot drag sends fewer ticks to a host with coarse steps', () => {
  const dragVpot = (templateId: DawTemplateId) => {
    const { touch, getCenter, sentMidi } = setUpDawSurface({}, templateId);
    const { x, y } = getCenter('V-pot 1');
    touch('down', { x, y });
    touch('move', { x, y: y - 30 });
    return sentMidi;
  };
  expect([dragVpot('generic'), dragVpot('resolve')]).toEqual([['B0 10 0A'], ['B0 10 04']]);
});

test('a cancelled touch releases a modifier instead of latching it', () => {
  const { touch, getCenter, sentMidi } = setUpDawSurface();
  touch('down', getCenter('Shift'));
  touch('cancel', getCenter('Shift'));
  expect(sentMidi).toEqual(['90 46 7F', '90 46 00']);
});

test('a held modifier survives a tab change and relabels and tints the buttons', () => {
  const { touch, tapControl, getCenter, getVisual, sentMidi } = setUpDawSurface();
  touch('down', getCenter('Shift'));
  tapControl('Utility tab', 1);
  expect(getVisual('Undo')).toMatchObject({ label: 'Redo', idleColor: '#FF7A33' });
  expect(sentMidi).toEqual(['90 46 7F']);
});

test('a blinking LED alternates every 250 ms', () => {
  const { receive, clock, getVisual } = setUpDawSurface();
  receive('90 08 01');
  expect(getVisual('Solo 1')).toMatchObject({ isLit: true });
  clock.advance(250);
  expect(getVisual('Solo 1')).toMatchObject({ isLit: false });
});

test('a host message invalidates only the control that shows it', () => {
  const { receive, scene } = setUpDawSurface();
  const invalidate = jest.fn();
  scene.subscribe(invalidate);
  receive('E2 00 40');
  expect(invalidate.mock.calls).toEqual([['fader 2']]);
});

describe('with the long press', () => {
  test('a button sends on lift', () => {
    const { touch, getCenter, sentMidi } = setUpDawSurface({ assignmentGesture: 'longPress' });
    touch('down', getCenter('Click'));
    expect(sentMidi).toEqual([]);
    touch('up', getCenter('Click'));
    expect(sentMidi).toEqual(['90 59 7F', '90 59 00']);
  });

  test('holding a button opens its assignment and sends nothing', () => {
    const surface = setUpDawSurface({ assignmentGesture: 'longPress' });
    surface.touch('down', surface.getCenter('Click'));
    surface.clock.advance(600);
    surface.touch('up', surface.getCenter('Click'));
    expect(surface.onOpenAssignment.mock.calls).toEqual([['click']]);
    expect(surface.sentMidi).toEqual([]);
  });

  test.each(['Mute 1', 'Rewind', 'Shift', 'Up', 'Marker', 'Cycle'])(
    '%s sends on touch-down',
    (label) => {
      const surface = setUpDawSurface({ assignmentGesture: 'longPress' });
      surface.touch('down', surface.getCenter(label));
      surface.clock.advance(600);
      expect(surface.sentMidi).toHaveLength(1);
      expect(surface.onOpenAssignment).not.toHaveBeenCalled();
    }
  );
});

test('Customize mode opens the assignment of a timed button and sends nothing', () => {
  const { tapControl, onOpenAssignment, sentMidi } = setUpDawSurface({ assignmentGesture: 'tap' });
  tapControl('Play');
  expect(onOpenAssignment.mock.calls).toEqual([['play']]);
  expect(sentMidi).toEqual([]);
});

test('without the extended maps a function key is locked and the transport works', () => {
  const { tapControl, onLockedButton, sentMidi } = setUpDawSurface(
    { hasExtendedButtons: false },
    'generic'
  );
  tapControl('F1');
  tapControl('Play');
  expect(onLockedButton).toHaveBeenCalledTimes(1);
  expect(sentMidi).toEqual(['90 5E 7F', '90 5E 00']);
});

test('without meters a level is not shown', () => {
  const { receive, scene } = setUpDawSurface({ showsMeters: false });
  receive('D0 0C');
  const meter = scene.controls.find((control) => control.key === 'meter 0')!;
  expect(meter.getVisual(0)).toMatchObject({ level: 0, isLocked: true });
});

test('with reduced motion a blinking LED stays lit', () => {
  const { receive, clock, getVisual } = setUpDawSurface({ isMotionReduced: true });
  receive('90 08 01');
  clock.advance(250);
  expect(getVisual('Solo 1')).toMatchObject({ isLit: true });
});

test("a screen reader's activation of a fader sends 0 dB inside a touch", () => {
  const { findControl, sentMidi } = setUpDawSurface();
  findControl('Fader 1')?.accessibility?.[0]?.activate?.();
  expect(sentMidi).toEqual(['90 68 7F', 'E0 1B 61', '90 68 00']);
});
