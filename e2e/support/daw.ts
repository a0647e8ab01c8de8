import type { Page } from '@playwright/test';

import { expect } from './app';
import { createTouchscreen, getPoint } from './touch';

export function getControl(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

/** Real touches on the DAW Surface, by accessibility label. */
export async function createDawTouches(page: Page) {
  const touchscreen = await createTouchscreen(page);
  return {
    ...touchscreen,
    async tapControl(label: string) {
      await touchscreen.tap(await getPoint(getControl(page, label)));
    },
    /** Drags from the control's center; a positive `distance` is upward. */
    async dragControl(label: string, distance: number) {
      const start = await getPoint(getControl(page, label));
      await touchscreen.drag(start, { x: start.x, y: start.y - distance });
    },
  };
}

export type DawTouches = Awaited<ReturnType<typeof createDawTouches>>;

export async function expectText(page: Page, label: string, expectedText: string | RegExp) {
  await expect(getControl(page, label)).toHaveAttribute('aria-valuetext', expectedText);
}

export async function getControlValue(page: Page, label: string) {
  return Number(await getControl(page, label).getAttribute('aria-valuenow'));
}

/** Chooses a command from the menu of the controller that `?open=daw` creates. */
export async function chooseDawAction(page: Page, label: string) {
  await page.getByRole('button', { name: 'Studio Mix menu' }).tap();
  await page.getByRole('dialog').getByText(label, { exact: true }).tap();
}

/** Gives the controller that `?open=daw` creates 16 strips, with `portName` as its second port pair. */
export async function addSecondPort(page: Page, portName: string) {
  await getControl(page, 'Play').waitFor();
  await page.evaluate((name) => {
    const portId = `fake:${name}`;
    const ports = {
      midiInPort: portId,
      midiInPortName: name,
      midiOutPort: portId,
      midiOutPortName: name,
    };
    const extender = {
      id: 'extender',
      name: 'Extender',
      protocol: 'midi',
      baseChannel: 1,
      ...ports,
    } as const;
    return devHarness.stores.library.getState().updateDocument('dev-controller', (document) => ({
      ...document,
      controller: {
        ...document.controller,
        destinations: [...document.controller.destinations, extender],
      },
    }));
  }, portName);
}
