import { LOOPBACK_ADDRESS } from '@tests/loopbackNetwork';
import { expect, openApp } from '../../support/app';
import {
  choosePort,
  dragFaderToTop,
  openConnections,
  pressButton,
} from '../../support/connections';
import { convertGainToFaderValue } from '../support/ardourPeer';
import { INDEPENDENT_NAME, INDEPENDENT_PORT, startIndependentSession } from './independentSession';
import { test } from './pageNetwork';

test('the DAW Surface and Ardour follow each other over RTP-MIDI', async ({
  page,
  ardour,
  enableRealSockets,
}) => {
  // The independent session stands where the network MIDI driver of a computer does.
  const driver = await startIndependentSession();
  try {
    await openApp(page, { open: 'daw', template: 'ardour', port: 'none' });
    await enableRealSockets();
    await openConnections(page);
    await pressButton(page, 'Add a computer');
    await page.getByLabel('Address', { exact: true }).fill(LOOPBACK_ADDRESS);
    await page.getByLabel('Port', { exact: true }).fill(`${INDEPENDENT_PORT}`);
    await page.getByLabel('Name (optional)').fill(INDEPENDENT_NAME);
    await pressButton(page, 'Add and join');
    await choosePort(page, INDEPENDENT_NAME);
    await pressButton(page, 'Back');
    await driver.waitUntilSynchronized();

    driver.onMessage(ardour.sendMidi);
    ardour.onMidi(driver.sendSeparately);
    ardour.connectPorts();
    await expect(page.getByLabel('Display 1', { exact: true })).toHaveAttribute(
      'aria-valuetext',
      /^Vox/
    );

    await dragFaderToTop(page, page.getByRole('slider', { name: 'Fader 1', exact: true }));
    await expect.poll(async () => (await ardour.getState()).routes[0]!.gainDb).toBeCloseTo(6, 1);

    await ardour.evaluateLua('set_gain_decibels (get_route (1), -12)');
    const { gain } = (await ardour.getState()).routes[1]!;
    await expect(page.getByRole('slider', { name: 'Fader 2', exact: true })).toHaveAttribute(
      'aria-valuenow',
      `${convertGainToFaderValue(gain)}`
    );
  } finally {
    await driver.stop();
  }
});
