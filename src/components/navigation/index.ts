export { PrefetchProvider } from './PrefetchProvider';
export { RootNavigator } from './RootNavigator';
