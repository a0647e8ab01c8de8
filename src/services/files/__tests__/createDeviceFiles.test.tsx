import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createAppIntegrationMock } from '@tests/nativeModuleMocks';
import { createDeviceFiles } from '../createDeviceFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName: string, text: string): Promise<string> {
  await createDeviceFiles(createAppIntegrationMock()).shareFile(fileName, text);
  return jest.mocked(shareAsync).mock.lastCall?.[0] ?? '';
}

test('a content URI is named by its provider', () => {
  const native = createAppIntegrationMock();
  native.getContentName.mockReturnValue('Strings.expressionmap');
  const file = createDeviceFiles(native).openFile('content://media/external/downloads/42');
  expect(file.name).toBe('Strings.expressionmap');
});

test('a content URI without a name is named by its path', () => {
  const files = createDeviceFiles(createAppIntegrationMock());
  expect(files.openFile('content://mail/attachments/Mix.tosc').name).toBe('Mix.tosc');
});

test('a file URI does not use the Android-only function', () => {
  const native = createAppIntegrationMock();
  createDeviceFiles(native).openFile('file:///Inbox/Mix.tosc');
  expect(native.getContentName).not.toHaveBeenCalled();
});

test('the shared file holds the text', async () => {
  const uri = await shareFile('Mix.faderloom.json', '{"name":"Mix"}');
  expect(await new File(uri).text()).toBe('{"name":"Mix"}');
});

test('the shared URI escapes the characters that java.net.URI rejects', async () => {
  expect(await shareFile('Synth [v2]^.json', '{}')).toBe(
    `${Paths.cache.uri}shared/Synth%20%5Bv2%5D%5E.json`
  );
});
