import { TurboModuleRegistry, type TurboModule } from 'react-native';

type TimeRange = { from: number; to: number };

type SmsCursor = { receivedAt: number; messageId: number };

type SmsEvent = {
  sender: string;
  body: string;
  receivedAt: number;
  sentAt?: number;
};

type SmsPage = {
  messages: SmsEvent[];
  scannedCount: number;
  nextCursor: SmsCursor | null;
};

export interface Spec extends TurboModule {
  /** False in a build made with `-Pkhanak.sms=false`. */
  isPermissionDeclared(): Promise<boolean>;
  countMessages(range: TimeRange): Promise<number>;
  readPage(
    range: TimeRange,
    cursor: SmsCursor | null,
    limit: number
  ): Promise<SmsPage>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KhanakSmsInbox');
