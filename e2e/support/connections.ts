import type { Locator, Page } from '@playwright/test';

import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { expect } from './app';
import { createTouchscreen, getPoint } from './touch';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Sets the opened controller's input and output to `portName`, on a Connections screen. */
export async function choosePort(page: Page, portName: string) {
  for (const name of [`Send to ${portName}`, `Receive from ${portName}`]) {
    const toggle = page.getByRole('checkbox', { name, exact: true });
    if (!(await toggle.isChecked())) await toggle.click();
    await expect(toggle).toBeChecked();
  }
}

export async function turnOnOsc(page: Page, host: string, sendPort: number, receivePort: number) {
  await page.getByLabel('Host', { exact: true }).fill(host);
  await page.getByLabel('Send port').fill(`${sendPort}`);
  await page.getByLabel('Receive port').fill(`${receivePort}`);
  await pressButton(page, 'Turn on OSC');
  await expect(page.getByRole('switch', { name: 'Use OSC' })).toContainText('On');
}

/** Makes the only fader of the opened controller send and receive OSC from 0 to 1. */
export function assignOscEvent(
  page: Page,
  fields: Pick<ControlEvent, 'oscAddress' | 'oscArguments'>
) {
  return page.evaluate(async (oscFields) => {
    const { entries, updateDocument } = devHarness.stores.library.getState();
    await updateDocument(entries[0]!.controller.id, (document) => {
      const edited = structuredClone(document);
      Object.assign(edited.pages[0]!.modules[0]!.events[0]!, {
        type: 'osc',
        min: 0,
        max: 1,
        ...oscFields,
      });
      return edited;
    });
  }, fields);
}

/** From a surface to its Connections screen. */
export function openConnections(page: Page) {
  return page.getByRole('button', { name: /^Connection/ }).click();
}

export async function dragFaderToTop(page: Page, fader: Locator) {
  const touchscreen = await createTouchscreen(page);
  const start = await getPoint(fader, 0.5, 0.95);
  await touchscreen.drag(start, { x: start.x, y: 1 });
}
