export { ExportCsvButton } from './ExportCsvButton';
export { PartyStatementButton } from './PartyStatementButton';
export { ReportPdfButton } from './ReportPdfButton';
