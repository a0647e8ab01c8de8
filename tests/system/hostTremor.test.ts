import { setUpDawSurface } from '@tests/dawSurface';
import { createTestLaunchpad } from '@tests/launchpad';
import { createListeners } from '@/core/common/listeners';
import { computeGridLayout } from '@/core/controllers/grid/gridLayout';
import { createFaderControls } from '@/core/controllers/grid/scene/faderControls';
import { createGridScene } from '@/core/controllers/grid/scene/gridScene';
import { getRectCenter } from '@/core/surface/geometry';
import { createPointerRouter } from '@/core/surface/pointerRouter';

function setUpDawControl(label: string) {
  const surface = setUpDawSurface();
  return { ...surface, start: surface.getCenter(label) };
}

function setUpGridFader() {
  const launchpad = createTestLaunchpad();
  launchpad.command('01 00 00  00 00 15 05');
  launchpad.command('00 0D');
  const context = {
    model: launchpad.model,
    layout: computeGridLayout({ width: 800, height: 800 }, 'hardware', false),
    rotation: 'none',
    touchChanges: createListeners(),
  };
  const faders = createFaderControls(context, false);
  const router = createPointerRouter();
  router.setScene(createGridScene(context, faders), 0);
  const touch = (phase, point) =>
    router.routeTouches(phase, [{ id: 0, ...point }], launchpad.clock.getTimeMs());
  return { ...launchpad, touch, start: getRectCenter(faders[0].frame) };
}

/** The count of messages while a finger rests `restOffset` points above where it landed. */
function countRestingMessages({ clock, touch, start, sentMidi }, restOffset: number) {
  function moveTo(offset: number) {
    touch('move', { x: start.x + 20, y: start.y - offset });
    clock.advance(20);
  }
  touch('down', { x: start.x + 20, y: start.y });
  moveTo(restOffset);
  sentMidi.length = 0;
  for (let step = 0; step < 10; step++) moveTo(restOffset + (step % 2 ? -0.6 : 0.6));
  return sentMidi.length;
}

test.each([
  ['a DAW fader', () => setUpDawControl('Fader 1')],
  ['a V-pot', () => setUpDawControl('V-pot 1')],
  ['the jog wheel', () => setUpDawControl('Jog wheel')],
  ['a grid fader', setUpGridFader],
])('0.6 points of tremor send at most one message on %s', (_name, setUpControl) => {
  // The offsets include a value boundary.
  const counts = Array.from({ length: 30 }, (_, index) =>
    countRestingMessages(setUpControl(), 12 + index * 0.4)
  );
  expect(Math.max(...counts)).toBe(1);
});
