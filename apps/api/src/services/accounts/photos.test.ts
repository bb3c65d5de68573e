import { MAX_PHOTO_BYTES, apiRoutes } from '@pertinho/shared';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createImage,
  startPhotoUpload,
  suspendAccount,
  uploadPhoto,
} from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createOperator, createPassenger, type TestUser } from '../../../test/userFactories';
import { getDriverProfile } from '../../database/repositories/driverProfiles';

const JPEG = await createImage(640, 480).jpeg().toBuffer();

function getPhoto(user: TestUser, photoId: string) {
  return callApi(user, apiRoutes.getPhoto, { params: { photoId } });
}

async function startServerWithPassenger() {
  return createPassenger(await startTestServer());
}

async function getStoredMetadata(user: TestUser, photoId: string) {
  const { body } = await getPhoto(user, photoId);
  return sharp(body as unknown as Buffer).metadata();
}

describe('uploading a photo', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'stores a large %s as a smaller JPEG',
    async (format) => {
      const passenger = await startServerWithPassenger();
      const image = await createImage(1600, 1200).toFormat(format).toBuffer();

      const { body } = await uploadPhoto(passenger, 'face', image);

      expect(await getStoredMetadata(passenger, body.id)).toMatchObject({
        format: 'jpeg',
        width: 800,
        height: 600,
      });
    },
  );

  it('applies the EXIF orientation and drops the EXIF data', async () => {
    const passenger = await startServerWithPassenger();
    const image = await createImage(64, 48)
      .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '17/1 48/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { body } = await uploadPhoto(passenger, 'face', image);

    const { width, height, exif } = await getStoredMetadata(passenger, body.id);
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2)],
  ])('refuses %s', async (_name, file) => {
    const passenger = await startServerWithPassenger();

    const response = await uploadPhoto(passenger, 'face', file);

    expect(response.body.error.code).toBe('PHOTO_INVALID');
  });

  it.each([
    { byteCount: MAX_PHOTO_BYTES, status: 200 },
    { byteCount: MAX_PHOTO_BYTES + 1, status: 413 },
  ])('answers $status to $byteCount bytes', async ({ byteCount, status }) => {
    const passenger = await startServerWithPassenger();

    const response = await uploadPhoto(passenger, 'face', Buffer.concat([JPEG], byteCount));

    expect(response.status).toBe(status);
  });

  it('refuses an oversized body without waiting for it', async () => {
    const passenger = await startServerWithPassenger();

    const response = await startPhotoUpload(passenger)
      .set('Content-Type', 'multipart/form-data; boundary=x')
      .set('Content-Length', String(10 * MAX_PHOTO_BYTES));

    expect(response.body.error.code).toBe('PHOTO_TOO_LARGE');
  });

  it('refuses a small file that decodes to over 25 megapixels', async () => {
    const passenger = await startServerWithPassenger();
    const image = await createImage(5001, 5000).jpeg({ quality: 1 }).toBuffer();

    const response = await uploadPhoto(passenger, 'face', image);

    expect(response.body.error.code).toBe('PHOTO_TOO_LARGE');
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=x', '--x\r\nunfinished'],
  ])('names the field when a body of type %s holds no photo', async (contentType, body) => {
    const passenger = await startServerWithPassenger();

    const response = await startPhotoUpload(passenger).set('Content-Type', contentType).send(body);

    expect(response.body.error.fields).toHaveProperty('photo');
  });

  it('refuses a document from a passenger', async () => {
    const passenger = await startServerWithPassenger();

    const response = await uploadPhoto(passenger, 'licence');

    expect(response.status).toBe(403);
  });

  it('refuses the 41st upload of a day', async () => {
    const passenger = await startServerWithPassenger();
    for (let index = 0; index < 40; index++) await uploadPhoto(passenger);

    const response = await uploadPhoto(passenger);

    expect(response.body.error.code).toBe('RATE_LIMITED');
  });
});

describe("fetching a driver's photo", () => {
  async function createViewers() {
    const server = await startTestServer();
    const { passenger, driver } = await createRide(server, 'closed');
    const operator = await createOperator(server);
    const suspendedOperator = await createOperator(server);
    await suspendAccount(operator, suspendedOperator.id);
    const unrelatedUser = await createPassenger(server);
    await server.context.pool.query('UPDATE photos SET jpeg = $1', [JPEG]);
    const profile = await getDriverProfile(server.context.pool, driver.id);
    return { profile, passenger, driver, operator, suspendedOperator, unrelatedUser };
  }

  it.each([
    ['driver', 'licencePhoto', 200],
    ['operator', 'licencePhoto', 200],
    ['passenger', 'facePhoto', 200],
    ['passenger', 'licencePhoto', 404],
    ['passenger', 'vehiclePhoto', 404],
    ['unrelatedUser', 'facePhoto', 404],
    ['unrelatedUser', 'licencePhoto', 404],
    ['suspendedOperator', 'licencePhoto', 404],
  ] as const)('answers the %s who asks for the %s with %i', async (viewer, photo, status) => {
    const { profile, ...viewers } = await createViewers();

    const response = await getPhoto(viewers[viewer], profile[photo].id);

    expect(response.status).toBe(status);
  });

  it.each([
    ['driver', 640],
    ['operator', 640],
    ['passenger', 192],
  ] as const)('sends the %s a face that is %i pixels wide', async (viewer, expectedWidthPx) => {
    const { profile, ...viewers } = await createViewers();

    const { width } = await getStoredMetadata(viewers[viewer], profile.facePhoto.id);

    expect(width).toBe(expectedWidthPx);
  });

  it('hides the face of a deleted driver from a past passenger', async () => {
    const { profile, passenger, driver } = await createViewers();
    await callApi(driver, apiRoutes.deleteAccount);

    const response = await getPhoto(passenger, profile.facePhoto.id);

    expect(response.status).toBe(404);
  });
});
