import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type AudioStatus = {
  ringerMode: 'normal' | 'vibrate' | 'silent';
  volume: number;
};

export interface Spec extends TurboModule {
  readonly onStatusChanged: CodegenTypes.EventEmitter<void>;
  getStatus(): Promise<AudioStatus>;
  raiseVolume(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakAudio');
