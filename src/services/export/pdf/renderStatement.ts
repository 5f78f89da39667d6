import { strToU8, zlibSync } from 'fflate';
import { PDFDocument, PDFName, type PDFRef } from 'pdf-lib';
import type { FileSystem } from '../../../types/device';
import type { ExportJob } from '../exportJob';
import type { Statement } from '../statement';
import { drawHeading } from './drawHeading';
import { drawTable } from './drawTable';
import { createFontSet, type FontSet } from './fontSet';
import {
  CHART_RESOURCE_NAME,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  createPageCanvas,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  type PageCanvas,
} from './pageCanvas';
import { textStyles } from './textStyles';
import { createTypesetter, type Typesetter } from './typesetter';

const FOOTER_TOP = CONTENT_BOTTOM + 12;
const PAGE_NUMBER_WIDTH = 140;
const OBJECTS_PER_TICK = 100;

async function drawFooter(
  page: PageCanvas,
  { prepareText }: Typesetter,
  texts: { footer: string; pageNumber: string }
): Promise<void> {
  const footerWidth = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const footer = await prepareText(texts.footer, textStyles.note, footerWidth);
  const pageNumber = await prepareText(
    texts.pageNumber,
    { ...textStyles.note, alignment: 'right' },
    PAGE_NUMBER_WIDTH
  );
  page.drawText(footer, PAGE_MARGIN, FOOTER_TOP);
  page.drawText(pageNumber, PAGE_MARGIN + footerWidth, FOOTER_TOP);
}

function addPage(
  document: PDFDocument,
  page: PageCanvas,
  resourcesRef: PDFRef
): void {
  const { context } = document;
  const content = context.stream(
    zlibSync(strToU8(page.getContent()), { level: 1 }),
    { Filter: 'FlateDecode' }
  );
  const { node } = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  node.set(PDFName.Contents, context.register(content));
  node.set(PDFName.Resources, resourcesRef);
}

async function embedFonts(
  document: PDFDocument,
  fonts: FontSet,
  job: ExportJob
): Promise<Record<string, PDFRef>> {
  const fontList = fonts.listFonts();
  const refs: Record<string, PDFRef> = {};
  for (const [index, font] of fontList.entries()) {
    await job.advanceTo(index / fontList.length);
    refs[font.resourceName] = font.embedInto(document.context);
  }
  return refs;
}

/** Lays `statement` out on A4 pages and returns the PDF file. */
export async function renderStatement(
  statement: Statement,
  fileSystem: FileSystem,
  job: ExportJob
): Promise<Uint8Array> {
  const fonts = createFontSet(fileSystem, job);
  const typesetter = createTypesetter(fonts);
  const firstPage = createPageCanvas();
  const y = await drawHeading(firstPage, typesetter, statement);
  const pages = await drawTable(
    { page: firstPage, y },
    typesetter,
    statement.table,
    job.createStage(0, 0.6)
  );

  const document = await PDFDocument.create();
  document.setTitle(`${statement.title}, ${statement.period}`);
  document.setAuthor(statement.shopName);
  document.setCreator('Khanak');
  // The pages share one resource dictionary, filled in once the font subsets are complete.
  const resourcesRef = document.context.nextRef();
  const paging = job.createStage(0.6, 0.9);
  for (const [index, page] of pages.entries()) {
    await paging.advanceTo(index / pages.length);
    await drawFooter(page, typesetter, {
      footer: statement.footer,
      pageNumber: statement.formatPageNumber(index + 1, pages.length),
    });
    addPage(document, page, resourcesRef);
  }

  const chartImage =
    statement.chart && (await document.embedJpg(statement.chart.jpegBase64));
  document.context.assign(
    resourcesRef,
    document.context.obj({
      Font: await embedFonts(document, fonts, job.createStage(0.9, 1)),
      XObject: { [CHART_RESOURCE_NAME]: chartImage?.ref },
    })
  );
  await job.advanceTo(1);
  return document.save({
    useObjectStreams: false,
    objectsPerTick: OBJECTS_PER_TICK,
  });
}
