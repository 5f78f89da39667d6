import { expect, test, type Page } from '@playwright/test';
import {
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from '../../src/services/export/pdf/pageCanvas';
import { textStyles } from '../../src/services/export/pdf/textStyles';
import {
  openPhone,
  openTab,
  postNotification,
  readSharedFile,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { readPdfItems, type PdfTextItem } from '../support/pdfText';

const PIXELS_PER_POINT = 4;
const SHOP_NAME = 'श्री कुऱ्हाडे પ્રવિણ கௌரி లక్ష్మి ಮೂರ್ತಿ চক্রবর্তী Hub';

/** Exports today's report and draws its first page on a canvas with pdf.js. */
async function renderReport(page: Page) {
  await openPhone(page, { settings: { shopName: SHOP_NAME } });
  await openTab(page, 'Reports');
  await postNotification(page, createPhonePeNotification({ rupees: 100 }));
  await expect(page.getByRole('radio', { name: /₹100.00/ })).toBeChecked();
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const bytes = await readSharedFile(page);

  for (const fileName of ['pdf.mjs', 'pdf.worker.mjs']) {
    await page.route(`**/${fileName}`, (route) =>
      route.fulfill({ path: require.resolve(`pdfjs-dist/build/${fileName}`) })
    );
  }
  const context = await page.evaluateHandle(
    async ({ data, scale, moduleUrl }) => {
      const pdfjs = await import(moduleUrl);
      pdfjs.GlobalWorkerOptions.workerSrc = '/pdf.worker.mjs';
      const pdfPage = await (
        await pdfjs.getDocument({ data }).promise
      ).getPage(1);
      const viewport = pdfPage.getViewport({ scale });
      const canvasContext = new OffscreenCanvas(
        viewport.width,
        viewport.height
      ).getContext('2d') as OffscreenCanvasRenderingContext2D;
      await pdfPage.render({ canvasContext, viewport }).promise;
      return canvasContext;
    },
    { data: [...bytes], scale: PIXELS_PER_POINT, moduleUrl: '/pdf.mjs' }
  );
  return { context, items: readPdfItems(bytes).flat() };
}

function getPixelPosition(item: PdfTextItem | undefined) {
  return {
    x: (item?.left ?? NaN) * PIXELS_PER_POINT,
    y: (PAGE_HEIGHT - (item?.baseline ?? NaN)) * PIXELS_PER_POINT,
  };
}

// A broken font subset or a misplaced vowel sign still extracts as the right text.
test('a name in seven scripts has the pixels that Chromium draws from the full fonts', async ({
  page,
}) => {
  const { context, items } = await renderReport(page);

  const overlaps = await context.evaluate(
    async (canvas, { text, fontSize, x, y }) => {
      canvas.font = `bold ${fontSize}px NotoSans`;
      await document.fonts.load(canvas.font, text);
      return text.split(' ').map((word) => {
        const { width } = canvas.measureText(word);
        const box = [
          Math.floor(x),
          Math.floor(y - fontSize),
          Math.ceil(width),
          1.4 * fontSize,
        ] as const;
        const readInk = () =>
          [...canvas.getImageData(...box).data]
            .filter((_channel, index) => index % 4 === 0)
            .map((red) => red < 128);
        const pdfInk = readInk();
        canvas.fillStyle = 'white';
        canvas.fillRect(...box);
        canvas.fillStyle = 'black';
        canvas.fillText(word, x, y);
        const expectedInk = readInk();
        x += width + canvas.measureText(' ').width;
        const intersection = pdfInk.filter(
          (isInk, index) => isInk && expectedInk[index]
        );
        const union = pdfInk.filter(
          (isInk, index) => isInk || expectedInk[index]
        );
        return { word, overlap: intersection.length / union.length };
      });
    },
    {
      text: SHOP_NAME,
      fontSize: textStyles.shopName.fontSize * PIXELS_PER_POINT,
      ...getPixelPosition(items[0]),
    }
  );

  for (const { word, overlap } of overlaps) {
    expect(overlap, word).toBeGreaterThan(0.9);
  }
});

test("the chart shows today's bar in green on white", async ({ page }) => {
  const { context, items } = await renderReport(page);
  const middleTick = getPixelPosition(
    items.find((item) => item.text === '₹50')
  );
  const readPixel = (x: number) =>
    context.evaluate(
      (canvas, point) => [
        ...canvas.getImageData(point.x, point.y, 1, 1).data.slice(0, 3),
      ],
      { x: x * PIXELS_PER_POINT, y: middleTick.y + 20 * PIXELS_PER_POINT }
    );
  // Within 5 of each channel, since the chart is a JPEG.
  const matchColor = (channels: number[]) =>
    channels.map((channel) => expect.closeTo(channel, -1));

  expect(await readPixel(PAGE_WIDTH - 2 * PAGE_MARGIN)).toEqual(
    matchColor([0x25, 0x6f, 0x29])
  );
  expect(await readPixel(PAGE_WIDTH / 2)).toEqual(matchColor([255, 255, 255]));
});
