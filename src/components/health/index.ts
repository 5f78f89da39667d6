export { HealthProvider } from './HealthProvider';
export { HealthScreen } from './HealthScreen';
export { ListeningBanner } from './ListeningBanner';
