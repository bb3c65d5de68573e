import * as ExpoImagePicker from 'expo-image-picker';
import { imagePicker } from './imagePicker';

const mockResize = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///resized.jpg' }), release: jest.fn() };
  const createContext = () => ({
    resize: mockResize,
    renderAsync: async () => image,
    release: jest.fn(),
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: createContext } };
});

const library = jest.mocked(ExpoImagePicker);

function setGalleryImage(width: number, height: number) {
  const assets = [{ uri: 'file:///original.heic', width, height }];
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [4_000, 3_000, [[{ width: 1_600 }]]],
  [3_000, 4_000, [[{ height: 1_600 }]]],
  [800, 600, []],
])('limits the longer side of a photo of %i by %i', async (width, height, expectedCalls) => {
  setGalleryImage(width, height);

  await imagePicker.pickImage('gallery');

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

it('describes the encoded file as a multipart part', async () => {
  setGalleryImage(800, 600);

  const result = await imagePicker.pickImage('gallery');

  expect(result).toMatchObject({
    image: { formDataPart: { uri: 'file:///resized.jpg', name: 'photo.jpg', type: 'image/jpeg' } },
  });
});

it('reports that the user closed the picker', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('gallery')).toEqual({ status: 'cancelled' });
});

it('reports a denied camera permission', async () => {
  const response = { granted: false } as ExpoImagePicker.CameraPermissionResponse;
  library.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
});
