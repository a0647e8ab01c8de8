import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DevOptions } from '@dev/createDevServices';
import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';

export function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Types `text` and leaves the field. */
export async function enterText(label: string, text: string) {
  await typeText(label, text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

export async function chooseEventType(typeName: string) {
  await pressButtons(/^Type: /);
  await pressElement('radio', typeName);
}

export async function openEditor(options: DevOptions = {}) {
  const app = await renderApp({ open: 'modular', screen: 'Editor', ...options });
  const getSaved = () => app.stores.library.getState().documents.get(OPENED_CONTROLLER_ID);
  const getDraft = () => app.stores.editor.getState().histories.get(OPENED_CONTROLLER_ID)?.present;
  return { ...app, getSaved, getDraft, getFader: () => getDraft().pages[0].modules[0] };
}

/** Selects a module the way a screen reader does. */
export async function selectModule(name: string) {
  const element = await findControl(name);
  await act(async () => fireEvent(element, 'accessibilityTap'));
}

export async function openFader() {
  const editor = await openEditor({ plan: 'pro' });
  await selectModule('Fader 1');
  return editor;
}
