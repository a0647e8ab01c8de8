import type { FakeKeys } from './keys.fake';

/** Lets the computer's keyboard stand in for a page-turner pedal in the preview. */
export function forwardBrowserKeys(keys: FakeKeys): void {
  // The capture phase, because a focused button stops the propagation of Space and Enter.
  const options = { capture: true };
  document.addEventListener(
    'keydown',
    ({ code, repeat, target }) => {
      const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
      if (!repeat && !isTyping) keys.setKeyDown(code, true);
    },
    options
  );
  document.addEventListener('keyup', ({ code }) => keys.setKeyDown(code, false), options);
}
