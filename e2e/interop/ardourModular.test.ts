import { expect, getSentMessages, openApp } from '../support/app';
import { createDawTouches, getControlValue } from '../support/daw';
import { buildFader, playFromEditor } from '../support/editor';
import { connectPageToArdour, test } from './support/ardourFixture';
import { convertGainToFaderValue } from './support/ardourPeer';

const scaleToModuleRange = (pitchBend: number) => Math.round((127 * pitchBend) / 16383);

// A modular controller answers no device query, and this device type needs no answer.
test.use({ ardourOptions: { deviceName: 'Mackie Control' } });

test('a Pitch Bend fader from the Editor controls and follows the gain of "Vox"', async ({
  page,
  ardour,
}) => {
  const getVox = async () => (await ardour.getState()).routes.find(({ name }) => name === 'Vox')!;
  const getFaderValue = () => getControlValue(page, 'Vox level');
  await openApp(page, { open: 'modular', modules: 0, screen: 'Editor' });
  await buildFader(page, { type: 'Pitch Bend', channel: 1, label: 'Vox level' });
  await playFromEditor(page);
  await connectPageToArdour(page, ardour);

  await test.step('Ardour moves the fader, and nothing is echoed', async () => {
    await expect.poll(getFaderValue).toBe(scaleToModuleRange(convertGainToFaderValue(1)));
    await ardour.evaluateLua('set_gain_decibels (get_route (0), -20)');
    await expect.poll(getFaderValue).toBe(scaleToModuleRange(convertGainToFaderValue(0.1)));
    expect(await getSentMessages(page)).toEqual([]);
  });

  await test.step('the fader changes the gain in Ardour', async () => {
    await (await createDawTouches(page)).dragControl('Vox level', 200);
    await expect.poll(async () => (await getVox()).gainDb).toBeCloseTo(6.02, 1);
    expect((await getSentMessages(page)).at(-1)).toBe('E0 7F 7F');
  });
});
