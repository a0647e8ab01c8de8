import { SURFACE_TEST_ID } from '../src/components/surface/useSurfaceGesture';

/**
 * After a tap, a browser synthesizes a click on whatever is then under the finger, such as a field
 * of the sheet that the tap opened. A phone has no such click.
 */
export function suppressSurfaceClicks(): void {
  document.addEventListener('touchend', (event) => {
    const isOnSurface =
      event.target instanceof Element && event.target.closest(`[data-testid="${SURFACE_TEST_ID}"]`);
    if (isOnSurface && event.cancelable) event.preventDefault();
  });
}
