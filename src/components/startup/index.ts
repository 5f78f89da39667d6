export { ErrorBoundary } from './ErrorBoundary';
export { ServicesProvider } from './ServicesProvider';
