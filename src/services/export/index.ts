export type { StatementRequest } from './buildStatement';
export { exportCsv } from './exportCsv';
export { ExportCancelledError, type ExportOptions } from './exportJob';
export { exportPdf, exportRangePdf } from './exportPdf';
export { paperColors } from './paperColors';
export type { CapturedChart } from './statement';
export { MAX_PDF_ROWS, TooManyRowsError } from './statementRecords';
