import { mockDocumentPicker, mockSharing } from './nativeFileModules';

import { Directory, File, Paths } from 'expo-file-system';

import { createAppIntegrationMock } from '@tests/nativeModuleMocks';
import { createDeviceFiles } from '../createDeviceFiles';

const launchFiles = () => createDeviceFiles(createAppIntegrationMock());

function writeFile(fileName: string, ...pieces: string[]) {
  const file = launchFiles().createFile(fileName);
  for (const piece of pieces) file.appendBytes(new TextEncoder().encode(piece));
  return file;
}

async function shareFile(fileName: string, ...pieces: string[]): Promise<string> {
  await writeFile(fileName, ...pieces).share();
  return mockSharing.shareAsync.mock.lastCall[0];
}

afterEach(() => jest.restoreAllMocks());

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

test('the shared file holds every appended piece', async () => {
  const uri = await shareFile('Mix.faderloom.json', '{"name":', '"Mix"}');
  expect(await new File(uri).text()).toBe('{"name":"Mix"}');
});

test('the shared URI escapes the characters that java.net.URI rejects', async () => {
  expect(await shareFile('Synth [v2]^.json', '{}')).toBe(
    `${Paths.cache.uri}shared/Synth%20%5Bv2%5D%5E.json`
  );
});

test('a shared file is removed by the first export of the next launch', async () => {
  const uri = await shareFile('Backup.faderloom.json', '{}');
  writeFile('Mix.faderloom.json');
  expect(new File(uri).exists).toBe(false);
});

test('a discarded file is deleted', () => {
  writeFile('Mix.faderloom.json', '{').discard();
  expect(new Directory(Paths.cache, 'shared').list()).toEqual([]);
});

test('a picked file is read whole or by range', async () => {
  const picked = new File(Paths.cache, 'picked');
  picked.write(Uint8Array.of(10, 11, 12, 13));
  mockDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: picked.uri, name: 'Mix.tosc' }],
  });
  const [{ name, size, readBytes, readRange }] = await launchFiles().pickFiles();
  expect([name, size, [...(await readBytes())], [...readRange(1, 3)]]).toEqual([
    'Mix.tosc',
    4,
    [10, 11, 12, 13],
    [11, 12],
  ]);
});

test('a cancelled picker gives no file', async () => {
  mockDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await launchFiles().pickFiles()).toEqual([]);
});

test('saving twice to one directory keeps both files', async () => {
  const destination = await Directory.pickDirectoryAsync();
  destination.create({ intermediates: true });
  for (const text of ['first', 'second']) await writeFile('Mix.faderloom.json', text).save();
  const texts = destination.list().map((entry) => new File(entry.uri).textSync());
  // The mock lists a name with a space twice: escaped and unescaped.
  expect(new Set(texts)).toEqual(new Set(['first', 'second']));
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'a directory picker that ends with %s saves nothing',
  async (code) => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await writeFile('Mix.faderloom.json', '{}').save()).toBe('cancelled');
  }
);
