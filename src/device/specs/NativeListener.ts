import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type ListenerStatus = {
  hasAccess: boolean;
  isConnected: boolean;
  connectedAt: number | null;
  isForegroundServiceRunning: boolean;
  isBatteryOptimized: boolean;
  mayNeedRestrictedSettings: boolean;
  manufacturer: string;
};

type ServiceLabels = {
  channelName: string;
  listeningTitle: string;
  listeningText: string;
  stoppedTitle: string;
  stoppedText: string;
};

export interface Spec extends TurboModule {
  readonly onStatusChanged: CodegenTypes.EventEmitter<void>;
  getStatus(): Promise<ListenerStatus>;
  requestRebind(): Promise<void>;
  startForegroundService(labels: ServiceLabels): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakListener');
