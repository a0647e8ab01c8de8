import { screen } from '@testing-library/react-native';

import { pressButtons, pressElement } from '@tests/pressElement';
import { openEditor, selectModule } from './editorSteps';

async function addGraphWithRate(sourceName: string) {
  await pressButtons('Add Rate/level', /^Attack rate: /);
  await pressElement('radio', sourceName);
}

test('a stage of a graph can be left without a source again', async () => {
  const { getDraft } = await openEditor({ plan: 'pro' });
  await addGraphWithRate('Fader 1');
  await pressButtons(/^Attack rate: /);
  await pressElement('radio', 'None');
  expect(getDraft().pages[0].modules[1].stages[0].rateId).toBeUndefined();
});

test('a stage says that its knob has become endless', async () => {
  await openEditor({ plan: 'pro' });
  await pressButtons('Add Knob');
  await addGraphWithRate('Knob 1');
  await selectModule('Knob 1');
  await pressElement('switch', /^Endless/);
  await selectModule('Rate/level 1');
  expect(screen.getByRole('button', { name: /^Attack rate: Endless/ })).toBeOnTheScreen();
});

test('the bar of a button is not offered the button as its source', async () => {
  await openEditor({ plan: 'pro' });
  await pressButtons('Add Button', /^Style: /);
  await pressElement('radio', 'Level bar');
  await pressButtons(/^Shows the value of/);
  await screen.findByRole('radio', { name: 'Fader 1' });
  expect(screen.queryByRole('radio', { name: 'Button 1' })).not.toBeOnTheScreen();
});

test('the style DX7 algorithm says which height it needs', async () => {
  await openEditor({ plan: 'pro' });
  await pressButtons('Add Display', /^Style: /);
  await pressElement('radio', 'DX7 algorithm');
  expect(screen.getByText(/a height of 16 or more/)).toBeOnTheScreen();
});
