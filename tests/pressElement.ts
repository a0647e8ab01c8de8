import { fireEventAsync, screen } from '@testing-library/react-native';

/**
 * Waits for an element and presses it. Of several with that name it takes the last, which is in
 * the topmost sheet. What the press starts, such as a save, finishes inside `act`.
 */
export async function pressElement(role: string, name: string | RegExp) {
  await fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressElement('button', name);
}
