import { File, Paths } from 'expo-file-system';

import { deleteMediaDirectory, moveToMediaDirectory } from './mediaDirectory';

function createCachedFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write('12345');
  return file.uri;
}

test('a moved file leaves no copy behind', async () => {
  const sourceUri = createCachedFile('moved.jpg');

  const file = await moveToMediaDirectory(sourceUri);

  expect(file).toEqual({ uri: expect.stringMatching(/ad-media\/moved\.jpg$/), sizeBytes: 5 });
  expect(new File(sourceUri).exists).toBe(false);
});

test('a file that is already in the directory stays there', async () => {
  const file = await moveToMediaDirectory(createCachedFile('repeated.mov'));

  expect(await moveToMediaDirectory(file.uri)).toEqual(file);
});

test('deleting the directory deletes its files', async () => {
  const { uri } = await moveToMediaDirectory(createCachedFile('deleted.jpg'));

  deleteMediaDirectory();

  expect(new File(uri).exists).toBe(false);
});

test('deleting a missing directory does nothing', () => {
  deleteMediaDirectory();

  expect(deleteMediaDirectory).not.toThrow();
});
