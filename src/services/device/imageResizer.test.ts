import { imageResizer } from './imageResizer';

const mockImage = { width: 3000, height: 4000, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};
const mockDeleteFile = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
// Each file is named after its size in bytes.
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    uri,
    size: parseInt(uri, 10),
    delete: () => mockDeleteFile(uri),
  })),
}));

const SOURCE = { uri: 'file:///cache/source.jpg' };

function queueOutputSizes(...sizes: number[]) {
  sizes.forEach(size => mockImage.saveAsync.mockResolvedValueOnce({ uri: `${size}.jpg` }));
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockImage, { width: 3000, height: 4000 });
});

test.each([
  ['photo', 960],
  ['document', 1200],
] as const)(
  'a portrait %s is scaled by its longer edge to a JPEG %d wide',
  async (preset, width) => {
    queueOutputSizes(200_000);

    await imageResizer.resizeImage(SOURCE, preset);

    expect(mockContext.resize).toHaveBeenCalledWith({ width });
    expect(mockImage.saveAsync.mock.lastCall[0].format).toBe('jpeg');
  },
);

test('a small image is not enlarged', async () => {
  Object.assign(mockImage, { width: 640, height: 480 });
  queueOutputSizes(50_000);

  await imageResizer.resizeImage(SOURCE, 'photo');

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 640 });
});

test('a file over 400 KB is deleted and encoded again', async () => {
  queueOutputSizes(400_001, 400_000);

  expect(await imageResizer.resizeImage(SOURCE, 'document')).toEqual({ uri: '400000.jpg' });
  expect(mockDeleteFile.mock.calls).toEqual([['400001.jpg']]);
});

test('rejects if no encoding fits', async () => {
  queueOutputSizes(900_000, 800_000, 700_000);

  await expect(imageResizer.resizeImage(SOURCE, 'photo')).rejects.toThrow('400000 bytes');
});
