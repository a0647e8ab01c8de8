import { createDawDocument, createTestDaw } from '@tests/mackieHost';
import { createEvent } from '@/core/eventTypes/createEvent';
import { MASTER_FADER_INDEX } from '../controlIndexes';

const SHIFT = 'shift';
const UNDO = 'undo';

describe('faders', () => {
  test('send the throttled last position before the touch ends', () => {
    const { model, sentMidi } = createTestDaw();
    model.faders.touchFader(MASTER_FADER_INDEX);
    for (const value of [100, 200, 16383]) model.faders.moveFader(MASTER_FADER_INDEX, value);
    model.faders.releaseFader(MASTER_FADER_INDEX);
    expect(sentMidi).toEqual(['90 70 7F', 'E8 64 00', 'E8 7F 7F', '90 70 00']);
  });

  test('follow the host without echoing it', () => {
    const { model, receive, sentMidi } = createTestDaw();
    receive('E2 08 64');
    expect(model.faders.getFaderValue(2)).toBe(12808);
    expect(sentMidi).toEqual([]);
  });

  test("defer the host's value until the finger lifts", () => {
    const { model, receive } = createTestDaw();
    model.faders.moveFader(0, 5000);
    receive('E0 00 40');
    expect(model.faders.getFaderValue(0)).toBe(5000);
    model.faders.releaseFader(0);
    expect(model.faders.getFaderValue(0)).toBe(8192);
  });

  test('do not return to the echo of an earlier position', () => {
    const { model, receive } = createTestDaw();
    model.faders.moveFader(0, 8192);
    receive('E0 00 40');
    model.faders.moveFader(0, 9000);
    model.faders.releaseFader(0);
    expect(model.faders.getFaderValue(0)).toBe(9000);
  });
});

describe('rotation', () => {
  test('splits a V-pot turn into messages of at most 15 ticks', () => {
    const { model, sentMidi } = createTestDaw();
    model.turnVpot(2, -18);
    expect(sentMidi).toEqual(['B0 12 4F', 'B0 12 43']);
  });

  test('sums the V-pot ticks that the throttle holds back', () => {
    const { model, sentMidi, clock } = createTestDaw();
    for (const tickCount of [1, 2, 3]) model.turnVpot(0, tickCount);
    clock.advance(17);
    expect(sentMidi).toEqual(['B0 10 01', 'B0 10 05']);
  });

  test('sends the jog wheel as single ticks', () => {
    const { model, sentMidi } = createTestDaw();
    model.turnJog(-2);
    expect(sentMidi).toEqual(['B0 3C 41', 'B0 3C 41']);
  });
});

describe('buttons', () => {
  function setUpButtons(...options: Parameters<typeof createTestDaw>) {
    const daw = createTestDaw(...options);
    const tapButton = (note: number) => {
      daw.model.buttons.pressButton(note);
      daw.model.buttons.liftButton(note);
    };
    return { ...daw, tapButton, buttons: daw.model.buttons };
  }

  test('release with velocity 0 and leave the LED to the host', () => {
    const { model, tapButton, sentMidi } = setUpButtons();
    tapButton('mute1');
    expect(sentMidi).toEqual(['90 10 7F', '90 10 00']);
    expect(model.indicators.getLed('mute1')).toBe('off');
  });

  test('latch a tapped modifier until its next tap', () => {
    const { tapButton, sentMidi } = setUpButtons();
    [SHIFT, UNDO, SHIFT].forEach(tapButton);
    expect(sentMidi).toEqual(['90 46 7F', '90 51 7F', '90 51 00', '90 46 00']);
  });

  test('do not latch a modifier that was held for another button', () => {
    const { buttons, tapButton } = setUpButtons();
    buttons.pressButton(SHIFT);
    tapButton(UNDO);
    buttons.liftButton(SHIFT);
    expect(buttons.isButtonHeld(SHIFT)).toBe(false);
  });

  test('do not latch a modifier after a long hold', () => {
    const { buttons, clock } = setUpButtons();
    buttons.pressButton(SHIFT);
    clock.advance(600);
    buttons.liftButton(SHIFT);
    expect(buttons.isButtonHeld(SHIFT)).toBe(false);
  });

  test('do not latch note 46 in Cubase, where it is Undo', () => {
    const { tapButton, sentMidi } = setUpButtons('cubase');
    tapButton('shift');
    expect(sentMidi).toEqual(['90 46 7F', '90 46 00']);
  });

  test('release a latched modifier when the template changes', () => {
    const { model, tapButton, sentMidi } = setUpButtons();
    tapButton(SHIFT);
    model.setDocument(createDawDocument('cubase'));
    expect(sentMidi).toEqual(['90 46 7F', '90 46 00']);
  });

  test('release everything that is held on releaseAll', () => {
    const { model, tapButton, sentMidi } = setUpButtons();
    tapButton(SHIFT);
    model.buttons.pressButton('rewind');
    model.faders.touchFader(0);
    model.releaseAll();
    expect(sentMidi.slice(3).sort()).toEqual(['90 46 00', '90 5B 00', '90 68 00']);
  });

  test('release a fader touch after a reconnect', () => {
    const { model, context, sentMidi } = setUpButtons();
    model.faders.touchFader(0);
    context.midi.setConnected(false);
    model.handleDisconnect!();
    context.midi.setConnected(true);
    expect(sentMidi).toEqual(['90 68 7F', '90 68 00']);
  });

  test("send a custom button's events instead of its note", () => {
    const events = [createEvent('event', 'cc', { channel: 16, number: 20 })];
    const customButtons = { [UNDO]: { label: 'Talkback', color: '#38C8F2', events } };
    const { tapButton, sentMidi } = setUpButtons('generic', { customButtons });
    tapButton(UNDO);
    expect(sentMidi).toEqual(['BF 14 7F', 'BF 14 00']);
  });
});
