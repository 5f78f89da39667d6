import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setKeptAwake(isKeptAwake: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakDisplay');
