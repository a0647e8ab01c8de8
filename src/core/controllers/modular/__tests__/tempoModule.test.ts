import { createWidePage, playModules } from '@tests/modularHarness';

const playTempo = (fields = {}) => playModules(['tempo', 'Clock', fields]);
const getTempo = (play) => play.model.midiClock.getState().tempoBpm;

test('gives the clock its tempo', () => {
  expect(getTempo(playTempo({ tempoBpm: 96.5 }))).toBe(96.5);
});

test('starts and stops the clock with one key', () => {
  const play = playTempo();
  play.tap('Clock');
  expect(play.isChecked('Clock')).toBe(true);
  play.tap('Clock');
  expect(play.isChecked('Clock')).toBe(false);
});

test('takes the tempo of taps', () => {
  const play = playTempo();
  play.tap('Tap');
  play.clock.advance(750);
  play.tap('Tap');
  expect(getTempo(play)).toBe(80);
});

test('steps from a fraction to the next whole tempo', () => {
  const play = playTempo({ tempoBpm: 117.6 });
  play.getElement('Beats per minute').adjust(1);
  expect(getTempo(play)).toBe(118);
});

test('asks for a typed tempo when its readout is tapped', () => {
  const play = playTempo();
  play.tap('Beats per minute');
  expect(play.onTypeValue).toHaveBeenCalledTimes(1);
});

test('is redrawn at each beat with that beat lit', () => {
  const play = playTempo({ beatsPerBar: 3 });
  const beatIndexes = new Set();
  play.tap('Clock');
  play.getScene().subscribe(() => beatIndexes.add(play.getVisual('Clock').beatIndex));
  play.clock.advance(1_600);
  expect([...beatIndexes]).toEqual([1, 2, 0]);
});

test('keeps a changed tempo between launches', () => {
  const play = playTempo();
  play.model.midiClock.setTempo(133);
  const restarted = playTempo();
  restarted.model.restoreLiveState(play.model.getLiveState());
  expect(getTempo(restarted)).toBe(133);
});

test('applies a tempo that was edited', () => {
  const play = playTempo();
  const [module] = play.document.pages[0].modules;
  play.model.setDocument({
    ...play.document,
    pages: [createWidePage([{ ...module, tempoBpm: 90 }])],
  });
  expect(getTempo(play)).toBe(90);
});
