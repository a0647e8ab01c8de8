import { expect, type Page } from '@playwright/test';

import type { ViewportName } from './screenshots';

export interface FaderOptions {
  type: 'Control Change' | 'Pitch Bend';
  channel?: number;
  number?: number;
  /** Absent: "Fader 1" for the first. */
  label?: string;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** From the Library, creates a blank modular controller, which opens in the Editor. */
export async function createBlankController(page: Page) {
  await getButton(page, 'New').tap();
  await getButton(page, /^Modular/).tap();
  await getButton(page, /^Blank/).tap();
  await expect(page.getByText('This page is empty')).toBeVisible();
}

export async function chooseEventType(page: Page, typeName: string) {
  await getButton(page, /^Type: /).tap();
  await page.getByRole('radio', { name: typeName, exact: true }).tap();
}

/** Adds a fader and sets its event. The Editor must be open at tablet size. */
export async function buildFader(page: Page, { type, channel, number, label }: FaderOptions) {
  await getButton(page, 'Add Fader').tap();
  if (label !== undefined) await getField(page, 'Label').fill(label);
  await chooseEventType(page, type);
  if (channel !== undefined) await getField(page, 'Channel').fill(String(channel));
  if (number !== undefined) await getField(page, 'Number').fill(String(number));
}

/** Saves the draft and waits until Play has replaced the Editor. */
export async function playFromEditor(page: Page) {
  await getButton(page, 'Play').tap();
  await expect(page.getByTestId('editor-canvas')).toHaveCount(0);
}

/** The modules of the first page of the draft, or of the saved controller when there is no draft. */
export function getDraftModules(page: Page) {
  return page.evaluate(() => {
    const { editor, library } = devHarness.stores;
    const [[id, document]] = library.getState().documents;
    return (editor.getState().histories.get(id)?.present ?? document).pages[0].modules;
  });
}

/** Steps that differ between the tablet's docked parts and the phone's sheets. */
export function createEditorSteps(page: Page, viewportName: ViewportName) {
  const isTablet = viewportName.toLowerCase().includes('tablet');
  return {
    isTablet,
    async addModule(kindName: string) {
      if (!isTablet) await getButton(page, 'Add a module').tap();
      await getButton(page, `Add ${kindName}`).tap();
    },
    async showSection(name: string) {
      if (!isTablet) await page.getByRole('tab', { name }).tap();
    },
    async closeInspector() {
      if (!isTablet) await getButton(page, 'Close the inspector').tap();
    },
    async chooseOption(fieldName: RegExp, optionName: string) {
      await getButton(page, fieldName).tap();
      await page.getByRole('radio', { name: optionName, exact: true }).tap();
    },
  };
}
