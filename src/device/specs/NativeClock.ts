import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `SystemClock.elapsedRealtime()`. */
  getElapsedTime(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakClock');
