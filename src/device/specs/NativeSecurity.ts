import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** True when the phone has a PIN, pattern or password. */
  hasPasscode(): Promise<boolean>;
  /** Resolves to false when cancelled, or when the app is not in the foreground. */
  confirmPasscode(title: string): Promise<boolean>;
  setRecentsPreviewHidden(isHidden: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakSecurity');
