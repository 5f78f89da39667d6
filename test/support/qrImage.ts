import type { Page } from '@playwright/test';
import decodeQr from 'jsqr';
import QRCode from 'qrcode';
import { updatePhoneState } from './browserPhone';

/** Encodes `code` as a QR image and puts it in front of the simulated camera. */
export async function showCodeToCamera(page: Page, code: string) {
  await updatePhoneState(page, { cameraImage: await QRCode.toDataURL(code) });
}

/** Returns the text of the QR code in `png`. The browser decodes the PNG to pixels. */
export async function readQrImage(page: Page, png: Uint8Array) {
  const { pixels, width, height } = await page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext(
      '2d'
    );
    context?.drawImage(image, 0, 0);
    return {
      // One string crosses to Node much faster than an array of numbers.
      pixels: context
        ?.getImageData(0, 0, image.width, image.height)
        .data.join(),
      width: image.width,
      height: image.height,
    };
  }, Buffer.from(png).toString('base64'));
  const data = Uint8ClampedArray.from(pixels?.split(',') ?? [], Number);
  return decodeQr(data, width, height)?.data ?? null;
}
