import { type ModuleSpec, playModules } from '@tests/modularHarness';

/** Taps or drags the module of `spec` while its output is closed. */
function playDuringLoss(spec: ModuleSpec, gesture: 'tap' | 'dragToEnd') {
  const play = playModules(spec);
  const handleRequest = jest.fn();
  play.model.onAppRequest(handleRequest);
  function setConnected(isConnected: boolean) {
    play.context.midi.setConnected(isConnected);
    play.model.cancelScheduledOutput();
  }
  setConnected(false);
  play[gesture](spec[1]);
  setConnected(true);
  return { ...play, handleRequest, setConnected };
}

describe('when a lost port returns', () => {
  test('a value that changed meanwhile is reported once', () => {
    const play = playDuringLoss(['fader', 'Level', { cc: 7 }], 'dragToEnd');
    play.setConnected(false);
    play.setConnected(true);
    expect(play.handleRequest).toHaveBeenCalledTimes(1);
  });

  test('a pad that was played meanwhile is not reported, because it shows no value', () => {
    const play = playDuringLoss(['pad', 'Kick', { events: [{ type: 'note' }] }], 'tap');
    expect(play.handleRequest).not.toHaveBeenCalled();
  });

  test('a value for another device is not reported', () => {
    const events = [{ type: 'cc', destinationId: 'keys' }];
    const play = playDuringLoss(['fader', 'Level', { events }], 'dragToEnd');
    expect(play.handleRequest).not.toHaveBeenCalled();
  });

  test('a note that was latched meanwhile is not shown as sounding', () => {
    const fields = { buttonMode: 'toggle', events: [{ type: 'note' }] };
    expect(playDuringLoss(['button', 'Drone', fields], 'tap').isChecked('Drone')).toBe(false);
  });
});
