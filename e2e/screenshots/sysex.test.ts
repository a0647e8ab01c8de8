import { parseHex } from '@/core/protocols/midi/hex';
import { createDx7Dump, DX7_VOICE } from '@tests/sysexFixtures';
import type { Page } from '@playwright/test';

import { expect, injectMessage, openApp } from '../support/app';
import { expectText } from '../support/daw';
import { getButton, getField } from '../support/editor';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const OPTIONS = { plan: 'pro', open: 'modular', storage: 'memory' } as const;

const injectVoice = (page: Page, parameters = DX7_VOICE) =>
  injectMessage(page, parseHex(createDx7Dump(parameters, 'GLASS TINE')));

async function tapModule(page: Page, label: string) {
  await (
    await createTouchscreen(page)
  ).tap(await getPoint(page.getByLabel(label, { exact: true })));
}

const scrollToLabel = (page: Page, label: string | RegExp) =>
  page
    .getByLabel(label)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

defineScreenshots('sysex starters', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'dx7' });
  await tapModule(page, 'Get patch');
  await expect(page.getByText(/^No reply from/)).toBeVisible();
  await capture('sysex-dx7-no-reply');
  await tapModule(page, 'Get patch');
  await injectVoice(page);
  await capture('sysex-dx7-voice');
  await page.getByRole('tab', { name: 'OP 1–2' }).tap();
  await capture('sysex-dx7-operators');
  await page.getByRole('tab', { name: 'Modulation' }).tap();
  await capture('sysex-dx7-modulation');

  await openApp(page, { ...OPTIONS, starter: 'roland-gs' });
  await expectText(page, 'Reverb level', 'Unknown');
  await injectMessage(page, parseHex('F0 41 10 42 12 40 01 30 04 04 00 40 40 00 07 F7'));
  await expectText(page, 'Reverb level', '64');
  await capture('sysex-gs-effects');
  await page.getByRole('tab', { name: 'Parts 1–4' }).tap();
  await capture('sysex-gs-parts');
});

defineScreenshots('sysex editor', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'dx7', screen: 'Editor' });
  await tapModule(page, 'Algorithm');
  await scrollToLabel(page, 'Bytes in hex');
  await capture('sysex-event');

  await getField(page, 'Position in the patch dump').fill('155');
  await getButton(page, 'Find the position').tap();
  await scrollToLabel(page, 'Position in the patch dump');
  await capture('sysex-position-learn');
  await injectVoice(page, DX7_VOICE.with(134, 0));
  await injectVoice(page, DX7_VOICE.with(134, 31));
  await expect(getField(page, 'Position in the patch dump')).toHaveValue('134');

  await getField(page, 'Bytes in hex').fill('F0 41 10 42 12 [40 01');
  await capture('sysex-text-error');
  await getField(page, 'Bytes in hex').fill('F0H 41H 10H 42H 12H 40H 11H 15H 02H 18H F7H');
  await getButton(page, 'Insert checksum').tap();
  await capture('sysex-checksum-menu');
  await getButton(page, 'Roland or Yamaha').tap();
  await getButton(page, /^Byte 8: 02/).tap();
  await getButton(page, /^This byte is/).tap();
  await page.getByRole('radio', { name: 'Value' }).tap();
  await getField(page, 'To bit').fill('4');
  await getField(page, 'From bit').focus();
  await getButton(page, 'Share with a module').tap();
  await page.getByRole('radio', { name: 'Oscillator sync' }).tap();
  await capture('sysex-byte-value');
  await getButton(page, 'Done').tap();
  await getButton(page, /^Byte 9: Checksum/).tap();
  await capture('sysex-byte-checksum');
  await getButton(page, 'Done').tap();
  await scrollToLabel(page, 'Insert value');
  await capture('sysex-event-roland');

  await getButton(page, 'SysEx settings').tap();
  await capture('sysex-settings');
  await getButton(page, 'Remove patch dump').tap();
  await getButton(page, 'Remove').tap();
  await capture('sysex-settings-no-dump');
  await getButton(page, 'Yamaha XG').tap();
  await getField(page, 'Requests').fill('F0 43 {20+id 4C F7');
  await capture('sysex-settings-addressed');
});

defineScreenshots('sysex connections', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'roland-gs', screen: 'ControllerConnections' });
  await scrollToLabel(page, 'SysEx settings');
  await capture('sysex-connections');
});
