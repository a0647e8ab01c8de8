import type { Page } from '@playwright/test';

import type { Controller, ControllerDocument } from '@/core/document/documentSchema';

type DocumentChanges = Partial<Pick<ControllerDocument, 'pages' | 'presets' | 'setLists'>> & {
  controller?: Partial<Controller>;
};

/** Saves `changes` to the controller that `?open=modular` created. */
export function changeOpenedController(page: Page, changes: DocumentChanges) {
  return page.evaluate(
    (saved) =>
      devHarness.stores.library.getState().updateDocument('dev-controller', (document) => ({
        ...document,
        ...saved,
        controller: { ...document.controller, ...saved.controller },
      })),
    changes
  );
}

/** Chooses an item of the controller menu in the top strip. */
export async function chooseMenuAction(page: Page, label: string) {
  await page.getByRole('button', { name: / menu$/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}
