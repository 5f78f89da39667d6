// Reads a PDF from standard input with pdf.js and prints each page's text items as JSON.
import { buffer } from 'node:stream/consumers';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const document = await getDocument({
  data: new Uint8Array(await buffer(process.stdin)),
  stopAtErrors: true,
  verbosity: VerbosityLevel.ERRORS,
}).promise;

const pages = [];
for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
  const { items } = await (await document.getPage(pageNumber)).getTextContent();
  pages.push(
    items.flatMap((item) =>
      'str' in item && item.str.trim() !== ''
        ? {
            text: item.str,
            left: item.transform[4],
            right: item.transform[4] + item.width,
            baseline: item.transform[5],
          }
        : []
    )
  );
}
process.stdout.write(JSON.stringify(pages));
