export { CollectScreen } from './CollectScreen';
export { RemindButton } from './RemindButton';
export { ShopUpiIdSheet } from './ShopUpiIdSheet';
