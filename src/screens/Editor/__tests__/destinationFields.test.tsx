import { act } from '@testing-library/react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { createFixtureModule, createFixturePage } from '@tests/modularFixtures';
import { pressButtons, pressElement } from '@tests/pressElement';
import { addDestination } from '@/core/document/destinations/destinations';
import { createEvent } from '@/core/eventTypes/createEvent';
import { openEditor, selectModule } from './editorSteps';

function createFader(label: string, x: number) {
  const events = [createEvent(`${label}-event`, 'cc')];
  return createFixtureModule('fader', label, [x, 6, 6, 20], { events });
}

test('the To field of a panel sets the device of the modules on it only', async () => {
  const { stores, getDraft } = await openEditor({ plan: 'pro' });
  const panel = createFixtureModule('panel', 'Rack', [0, 0, 30, 30]);
  const modules = [panel, createFader('Inner', 2), createFader('Outer', 40)];
  await act(() =>
    stores.library.getState().updateDocument(OPENED_CONTROLLER_ID, (document) => ({
      ...document,
      controller: addDestination(document.controller, 'midi', 'rack'),
      pages: [createFixturePage('Main', modules)],
    }))
  );
  await selectModule('Rack');
  await pressButtons(/^To: /);
  await pressElement('radio', /^Device 2/);
  const events = getDraft().pages[0].modules.flatMap((module) => module.events);
  expect(events.map(({ destinationId }) => destinationId)).toEqual(['rack', undefined]);
});
