export { ScanAndPayScreen } from './ScanAndPayScreen';
