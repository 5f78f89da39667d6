export { ReviewBanner } from './ReviewBanner';
export { ReviewScreen } from './ReviewScreen';
export { useReviewLink } from './hooks/useReviewLink';
