import { createEvent } from '@/core/eventTypes/createEvent';
import { addModule } from '../edits/insertEdits';
import { addModuleRow } from '../edits/rowEdit';
import { applyEdits, createFader, createLayout, getModules, PAGE_ID } from './editorFixtures';

// The destination "drums" has the base channel 10.

function createCcFader(id: string, number: number, fields = {}, x = 0) {
  return createFader(id, { x, events: [createEvent(`${id}-event`, 'cc', { number, ...fields })] });
}

function getAddedEvent(edit, ...modules) {
  return getModules(applyEdits(createLayout(...modules), edit)).at(-1).events[0];
}

const DRUMS = { destinationId: 'drums' };
const addFader = addModule(PAGE_ID, createFader('Fader'));
const addRow = (ascending) => addModuleRow(PAGE_ID, 'source', { count: 2, ascending });

test('a new module takes a number that only another destination uses', () => {
  const other = createCcFader('other', 20, { ...DRUMS, channel: 1 });
  expect(getAddedEvent(addFader, other).number).toBe(20);
});

test('a new module skips the number of an event whose destination was removed', () => {
  const other = createCcFader('other', 20, { destinationId: 'removed' });
  expect(getAddedEvent(addFader, other).number).toBe(21);
});

test('a row takes a number that only another destination uses', () => {
  const modules = [createCcFader('source', 20, DRUMS), createCcFader('other', 21, {}, 60)];
  expect(getAddedEvent(addRow('number'), ...modules).number).toBe(21);
});

test('a row skips a number that is used on the base channel of its destination', () => {
  const other = createCcFader('other', 21, { ...DRUMS, channel: 10 }, 60);
  expect(getAddedEvent(addRow('number'), createCcFader('source', 20, DRUMS), other).number).toBe(
    22
  );
});

test('a row of channels continues from the base channel of its destination', () => {
  expect(getAddedEvent(addRow('channel'), createCcFader('source', 20, DRUMS)).channel).toBe(11);
});
