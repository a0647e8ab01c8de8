import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';

/** The count of different opacities that the preview's placeholder has within 500 ms. */
function countPlaceholderOpacities() {
  const placeholder = screen.getByLabelText('Loading preview', { includeHiddenElements: true });
  const opacities = Array.from({ length: 5 }, () => {
    act(() => jest.advanceTimersByTime(100));
    return getAnimatedStyle(placeholder).opacity;
  });
  return new Set(opacities).size;
}

test('the placeholder of an undrawn preview stops pulsing when a controller opens', async () => {
  const { services } = await renderApp({ library: 1 });
  await screen.findByLabelText('Loading preview', { includeHiddenElements: true });
  expect(countPlaceholderOpacities()).toBeGreaterThan(1);
  await act(async () => services.windows.deliverLink('faderloom://controller/generated-1'));
  await findControl('Fader 1');
  expect(countPlaceholderOpacities()).toBe(1);
});
