export { ReviewBanner } from './ReviewBanner';
export { ReviewScreen } from './ReviewScreen';
