import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

function createCacheFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file;
}

test('a saved image outlives its cached original', async () => {
  const original = createCacheFile('receipt.jpg');

  const saved = await fileStore.saveImage({ uri: original.uri });
  original.delete();

  expect(saved.uri).toContain(Paths.document.uri);
  expect(await new File(saved.uri).text()).toBe('content');
});

test("a saved image is located after an update has moved the app's directory", async () => {
  const saved = await fileStore.saveImage({ uri: createCacheFile('till.jpg').uri });
  const previousUri = saved.uri.replace(Paths.document.uri, 'file:///previous-container/');

  expect(fileStore.locateImage({ uri: previousUri })).toEqual(saved);
});

test('deleting an image twice is not an error', async () => {
  const saved = await fileStore.saveImage({ uri: createCacheFile('goods.jpg').uri });

  await fileStore.deleteImage(saved);
  await fileStore.deleteImage(saved);

  expect(new File(saved.uri).exists).toBe(false);
});

test('clearing removes saved and temporary images, and no other file', async () => {
  const temporaryImage = createCacheFile('nrc.jpg');
  const otherFile = createCacheFile('journal.db');
  const savedImage = new File((await fileStore.saveImage({ uri: temporaryImage.uri })).uri);

  await fileStore.clear();

  expect([savedImage.exists, temporaryImage.exists, otherFile.exists]).toEqual([
    false,
    false,
    true,
  ]);
});
