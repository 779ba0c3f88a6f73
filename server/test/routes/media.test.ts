import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { postMessage, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const cameraPhoto = await sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'gray' } })
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
  .jpeg()
  .toBuffer();

function postMedia(author, content = cameraPhoto) {
  return author.api
    .post('/media')
    .attach('file', content, { filename: 'brakes.jpg', contentType: 'image/jpeg' });
}

async function readStoredPhotoMetadata() {
  const { advisor } = await createTestDealership(server);
  const upload = await postMedia(advisor);
  const download = await advisor.api.get(upload.body.url);
  return sharp(download.body).metadata();
}

describe('POST /media', () => {
  it('stores a photo as a JPEG of at most 1600 px', async () => {
    expect(await readStoredPhotoMetadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
  });

  it('strips location data', async () => {
    expect((await sharp(cameraPhoto).metadata()).exif).toBeDefined();

    expect((await readStoredPhotoMetadata()).exif).toBeUndefined();
  });

  it.each([
    ['an HTML page', Buffer.from('<script>alert(1)</script>')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', cameraPhoto.subarray(0, 600)],
    ['an empty file', Buffer.alloc(0)],
  ])('refuses %s declared as a JPEG', async (_description, content) => {
    const { advisor } = await createTestDealership(server);

    const response = await postMedia(advisor, content);

    expect(response.body.error.code).toBe('unsupported_photo');
  });

  it('refuses a file over 10 MB', async () => {
    const { advisor } = await createTestDealership(server);

    const response = await postMedia(advisor, Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(response.status).toBe(413);
  });
});

describe('GET /media/:id', () => {
  it("hides another dealership's photo", async () => {
    const upload = await postMedia((await createTestDealership(server)).advisor);
    const otherDealership = await createTestDealership(server);

    const response = await otherDealership.manager.api.get(upload.body.url);

    expect(response.status).toBe(404);
  });
});

describe('mediaIds', () => {
  it('become photoUrls in the given order', async () => {
    const dealership = await createTestDealership(server);
    const { conversationId } = await storeCustomerText(server, dealership);
    const first = (await postMedia(dealership.advisor)).body;
    const second = (await postMedia(dealership.advisor)).body;

    const response = await postMessage(dealership.advisor, conversationId, {
      mediaIds: [second.id, first.id],
    });

    expect(response.body.photoUrls).toEqual([second.url, first.url]);
  });

  it("cannot name another dealership's photo", async () => {
    const upload = await postMedia((await createTestDealership(server)).advisor);
    const dealership = await createTestDealership(server);
    const { conversationId } = await storeCustomerText(server, dealership);

    const response = await postMessage(dealership.advisor, conversationId, { mediaIds: [upload.body.id] });

    expect(response.body.error.code).toBe('unknown_media');
  });
});
