import { File } from 'expo-file-system';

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
