import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { ImagePicker, ImageSource, PickedImage } from './types';

// Enough to read a driver's licence, at a few hundred kilobytes.
const MAX_SIDE_PX = 1_600;
const JPEG_QUALITY = 0.8;

function launchPicker(source: ImageSource): Promise<ExpoImagePicker.ImagePickerResult> {
  if (source === 'gallery')
    return ExpoImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
  const { front, back } = ExpoImagePicker.CameraType;
  const cameraType = source === 'frontCamera' ? front : back;
  return ExpoImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType });
}

/** Encoding also turns HEIC into JPEG and drops the EXIF data, with the photo's position. */
async function encodeForUpload(asset: ExpoImagePicker.ImagePickerAsset): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE_PX) {
    context.resize(asset.width > asset.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes tens of megabytes, which is too much to leave to the garbage collector.
  context.release();
  image.release();

  // React Native's FormData takes this description of a file where the web's takes a Blob.
  const formDataPart = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { uri, formDataPart };
}

export const imagePicker: ImagePicker = {
  openSettings: () => Linking.openSettings(),

  async pickImage(source) {
    // The system's photo picker needs no permission.
    if (source !== 'gallery') {
      const { granted } = await ExpoImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: 'permissionDenied' };
    }
    const asset = (await launchPicker(source)).assets?.[0];
    return asset
      ? { status: 'picked', image: await encodeForUpload(asset) }
      : { status: 'cancelled' };
  },
};
