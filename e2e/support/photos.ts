import type { Page } from '@playwright/test';
import { getButton } from './locators';

interface Size {
  width: number;
  height: number;
}

async function createPhoto(page: Page, size: Size) {
  const dataUrl = await page.evaluate(
    (canvasSize) => Object.assign(document.createElement('canvas'), canvasSize).toDataURL(),
    size,
  );
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64'),
  };
}

/** The preview's camera is a file chooser. */
export async function attachCameraPhotos(page: Page, sizes: Size[]) {
  const photos = await Promise.all(sizes.map((size) => createPhoto(page, size)));
  await getButton(page, 'Add photos').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Take a photo').click();
  await (await fileChooser).setFiles(photos);
}

export function getAttachedPhotoSize(page: Page, position: number): Promise<Size> {
  return getButton(page, `Preview photo ${position}`)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return { width: image.naturalWidth, height: image.naturalHeight };
    });
}
