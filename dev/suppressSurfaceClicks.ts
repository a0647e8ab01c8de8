import { SURFACE_TEST_ID } from '@/components/surface/useSurfaceGesture';
import { EDITOR_CANVAS_TEST_ID } from '@/screens/Editor/canvas/EditorCanvas';

/** A surface, the Editor's canvas, or a button that is itself a gesture's view, as those of the top strip are. */
const GESTURE_TARGET_SELECTOR = `[data-testid="${SURFACE_TEST_ID}"], [data-testid="${EDITOR_CANVAS_TEST_ID}"], [role][style*="touch-action: none"]`;

function preventClick(event: Event): void {
  if (event.cancelable) event.preventDefault();
}

/**
 * After a tap, a browser synthesizes a click on whatever is then under the finger, such as a field
 * of the sheet that the tap opened. A phone has no such click.
 */
export function suppressSurfaceClicks(): void {
  // The listener goes on the target, because `touchend` does not bubble once a tap has removed it.
  document.addEventListener(
    'pointerdown',
    ({ target }) => {
      if (target instanceof Element && target.closest(GESTURE_TARGET_SELECTOR)) {
        target.addEventListener('touchend', preventClick);
      }
    },
    { capture: true }
  );
}
