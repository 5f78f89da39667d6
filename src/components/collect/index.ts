export { CollectScreen } from './CollectScreen';
export { ShopUpiIdSheet } from './ShopUpiIdSheet';
