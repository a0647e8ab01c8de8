import { createTestLaunchpad } from '@tests/launchpad';
import { MAX_BILLBOARD_MESSAGES } from '@/core/document/gridStateSchema';
import { putBillboardMessage } from '../billboardMessages';

const CONTENT = { text: 'Hi', speed: 7, color: '#FF7A33', look: 'solid', loop: true };
const createMessage = (id, text = id) => ({ ...CONTENT, id, text });
const listTexts = (messages) => messages?.map(({ text }) => text);

describe('putBillboardMessage', () => {
  const messages = [createMessage('A'), createMessage('B'), createMessage('C')];

  test('replaces an edited message at its index', () => {
    expect(listTexts(putBillboardMessage(messages, createMessage('B', 'D')))).toEqual([
      'A',
      'D',
      'C',
    ]);
  });

  test('replaces another message with the same text', () => {
    expect(listTexts(putBillboardMessage(messages, createMessage('D', 'C')))).toEqual([
      'C',
      'A',
      'B',
    ]);
  });

  test('inserts a new message at the given index', () => {
    expect(listTexts(putBillboardMessage(messages, createMessage('D'), 2))).toEqual([
      'A',
      'B',
      'D',
      'C',
    ]);
  });

  test('refuses a new message when the list is full', () => {
    const fullList = Array.from({ length: MAX_BILLBOARD_MESSAGES }, (_, index) =>
      createMessage(`${index}`)
    );
    expect(putBillboardMessage(fullList, createMessage('new'))).toBeUndefined();
  });
});

test('a running message ends after Loop is turned off', () => {
  const { model, clock } = createTestLaunchpad();
  model.startBillboard(CONTENT);
  clock.advance(5000);
  model.updateBillboard({ loop: false });
  clock.advance(5000);
  expect(model.scroller.getText()).toBeUndefined();
});

test('the last started message survives a restart', () => {
  const { model } = createTestLaunchpad();
  model.startBillboard(CONTENT);
  const restarted = createTestLaunchpad().model;
  restarted.restoreLiveState(JSON.parse(JSON.stringify(model.getLiveState())));
  expect(restarted.getLastBillboard()).toEqual(CONTENT);
});
