import { mockContext, mockPickImage } from './nativeFileModules';

import { File, Paths } from 'expo-file-system';

import { createDevServices } from '@dev/createDevServices';
import { createFakeStorage } from '@dev/storage.fake';
import { createControllerDocument, createPage } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import { getAppStores } from '@/stores/appStores';
import { createDeviceImages } from '../createDeviceImages';

const BASE64 = 'AQIDBA==';
const images = createDeviceImages(() => 'new-image');

test('a written image is read back', async () => {
  await images.writeImage('images/wood.jpg', BASE64);
  expect(await images.readImage('images/wood.jpg')).toBe(BASE64);
});

test('only unreferenced images are deleted', async () => {
  await images.writeImage('images/used.jpg', BASE64);
  await images.writeImage('images/unused.jpg', BASE64);
  await images.deleteOtherImages(new Set(['images/used.jpg']));
  expect(await images.readImage('images/used.jpg')).toBe(BASE64);
  expect(await images.readImage('images/unused.jpg')).toBeUndefined();
});

test('a new thumbnail replaces the previous version', async () => {
  const previousUri = await images.writeThumbnail('mix', '1', BASE64);
  const uri = await images.writeThumbnail('mix', '2', BASE64);
  expect(new File(previousUri).exists).toBe(false);
  expect(await images.findThumbnail('mix', '2')).toBe(uri);
});

function pickPhoto(width = 800, height = 600) {
  const rendered = new File(Paths.cache, 'rendered.jpg');
  rendered.write(BASE64, { encoding: 'base64' });
  mockPickImage.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.heic', width, height }],
  });
  mockContext.resize.mockClear();
  mockContext.renderAsync.mockResolvedValue({
    saveAsync: () => Promise.resolve({ uri: rendered.uri }),
    release: jest.fn(),
  });
  return createDeviceImages(() => `photo-${mockPickImage.mock.calls.length}`).pickImage();
}

async function launchApp(storage) {
  const services = {
    ...createDevServices({ plan: 'pro' }, { storage }),
    images: createDeviceImages(() => 'unused'),
  };
  const stores = getAppStores(services);
  await stores.startup.getState().start();
  return { services, library: stores.library.getState() };
}

test('a picked image that a controller uses survives a restart', async () => {
  const storage = createFakeStorage();
  const { services, library } = await launchApp(storage);
  const modules = [createModule('panel', 'panel', { imageUri: await pickPhoto() })];
  const document = createControllerDocument({
    name: 'Synth',
    type: 'modular',
    themeId: 'default',
    pages: [{ ...createPage('page', 'Main'), modules }],
    createId: services.createId,
    timestamp: services.clock.getTimestamp(),
  });
  await library.addDocument(document);

  const restarted = await launchApp(storage);
  const [imageUri] = restarted.library.entries[0].imageUris;
  expect(await restarted.services.images.readImage(imageUri)).toBe(BASE64);
});

test('a picked image that was never saved is deleted by a restart', async () => {
  const imageUri = await pickPhoto();
  const { services } = await launchApp(createFakeStorage());
  expect(await services.images.hasImage(imageUri)).toBe(false);
});

test.each([
  [4_000, 3_000, [[{ width: 2_732 }]]],
  [3_000, 4_000, [[{ height: 2_732 }]]],
  [2_732, 2_000, []],
])('a photo of %i by %i pixels is resized by %j', async (width, height, expectedCalls) => {
  await pickPhoto(width, height);
  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

test('a cancelled picker gives no image', async () => {
  mockPickImage.mockResolvedValue({ canceled: true, assets: null });
  expect(await images.pickImage()).toBeUndefined();
});
