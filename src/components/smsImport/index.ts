export { ImportStatus } from './components/ImportStatus';
export { formatImportResult } from './formatImportResult';
export { useSmsImport } from './hooks/useSmsImport';
export { SmsImportCard } from './SmsImportCard';
