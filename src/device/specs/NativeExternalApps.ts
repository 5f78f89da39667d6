import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  openUpiChooser(link: string, title: string): Promise<'opened' | 'noApp'>;
  /** `page` is a `SystemSettingsPage`. */
  openSystemSettings(page: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakExternalApps');
