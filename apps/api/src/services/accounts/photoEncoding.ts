import pLimit from 'p-limit';
import sharp from 'sharp';
import { AppError, UnprocessableError } from '../../errors/appErrors';

const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const JPEG_QUALITY = 82;
const ENCODING_TIMEOUT_S = 10;

// The first bytes of a JPEG, a PNG and a WebP file. No other decoder, such as SVG's, sees an upload.
const SIGNATURE_HEX = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

// Encoding shares libuv's thread pool with routing, and can hold a whole bitmap in memory.
const limitConcurrency = pLimit(1);

function rejectInvalidPhoto(): never {
  throw new UnprocessableError('PHOTO_INVALID');
}

/** Returns `image` as an upright JPEG with no metadata and no side longer than `maxSidePx`. */
export async function encodePhoto(image: Buffer, maxSidePx: number): Promise<Buffer> {
  if (!SIGNATURE_HEX.test(image.toString('hex', 0, SIGNATURE_BYTE_COUNT))) rejectInvalidPhoto();

  // Only the header is read here, so a decompression bomb is refused before it is decoded.
  const decoder = sharp(image, { limitInputPixels: false });
  const { width, height } = await decoder.metadata().catch(rejectInvalidPhoto);
  if (width * height > MAX_INPUT_PIXEL_COUNT) throw new AppError(413, 'PHOTO_TOO_LARGE');

  return limitConcurrency(() =>
    decoder
      .autoOrient()
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .timeout({ seconds: ENCODING_TIMEOUT_S })
      .toBuffer()
      .catch(rejectInvalidPhoto),
  );
}
