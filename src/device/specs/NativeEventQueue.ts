import { TurboModuleRegistry, type TurboModule } from 'react-native';

type QueuedEvent = { id: string; payload: string };

export interface Spec extends TurboModule {
  readEvents(afterId: string | null, limit: number): Promise<QueuedEvent[]>;
  removeEvent(id: string): Promise<void>;
  clearEvents(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakEventQueue');
