import { fireEventAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressElement } from '../pressElement';
import { renderApp } from '../renderApp';
import { findControl } from '../surfaceTouches';

async function openSynthWithSetting(role: string, name: string) {
  const app = await renderApp({ library: 'sample' });
  await pressElement('tab', 'Settings');
  await pressElement(role, name);
  await pressElement('tab', 'Library');
  await pressElement('button', 'Poly Synth');
  return app;
}

test.each(['C3', 'C4'])(
  'with middle C as %s, the key of that name sends note 60',
  async (middleC) => {
    const { services } = await openSynthWithSetting('tab', middleC);
    await fireEventAsync(await findControl(`Keys ${middleC}`), 'accessibilityTap');
    expect(services.midi.sentMessages[0]?.slice(0, 2)).toEqual([0x90, 60]);
  }
);

test('"Accessibility labels on surfaces" labels the controls without a screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  await openSynthWithSetting('switch', 'Accessibility labels on surfaces');
  expect(await findControl('Cutoff')).toBeOnTheScreen();
});
