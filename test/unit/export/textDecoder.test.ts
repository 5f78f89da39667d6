import { exportPdf } from '../../../src/services/export';
import { readPdfLines } from '../../support/pdfText';
import { readExportedFile, startReportPhone } from '../../support/reportPhone';

// In a file of its own, so that fontkit first loads after the global is gone.
test('a PDF is exported on an engine without TextDecoder', async () => {
  const phone = await startReportPhone([{ note: 'कमल' }]);
  Reflect.deleteProperty(globalThis, 'TextDecoder');
  expect('TextDecoder' in globalThis).toBe(false);

  const path = await exportPdf(phone.services, {});

  expect(readPdfLines(await readExportedFile(phone, path))[0]).toContain('कमल');
});
