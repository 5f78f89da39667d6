export { CollectScreen } from './CollectScreen';
