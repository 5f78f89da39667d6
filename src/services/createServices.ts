import type { EventParser } from '../types/detection';
import type { Device } from '../types/device';
import {
  loadAccountService,
  type AccountService,
} from './account/accountService';
import { loadAlertJournal } from './alerts/alertJournal';
import { createAnnouncer, type Announcer } from './alerts/announcer';
import { createLocalAlertChannel } from './alerts/localAlertChannel';
import { loadVoiceSelector, type VoiceSelector } from './alerts/voiceSelector';
import { createCoreServices, type CoreServices } from './coreServices';
import { createDetector, type Detector } from './detection/detector';
import { loadEventParser } from './parsing';
import { createSmsImporter, type SmsImporter } from './smsImport/smsImporter';
import { createApiClient } from './sync/apiClient';
import { createSyncClient, type SyncClient } from './sync/syncClient';
import { startSyncScheduler, type SyncScheduler } from './sync/syncScheduler';

/** The services that hold state. The stateless ones are functions that take `CoreServices`. */
export interface Services extends CoreServices {
  parseEvent: EventParser;
  voices: VoiceSelector;
  announcer: Announcer;
  detector: Detector;
  smsImporter: SmsImporter;
  accounts: AccountService;
  sync: SyncClient;
  syncScheduler: SyncScheduler;
}

export async function createServices(device: Device): Promise<Services> {
  const core = await createCoreServices(device);
  const apiClient = createApiClient(device);
  const [parseEvent, voices, accounts, journal] = await Promise.all([
    loadEventParser(core.store),
    loadVoiceSelector(core),
    loadAccountService(core, apiClient),
    loadAlertJournal(core),
  ]);
  const announcer = createAnnouncer(
    core,
    createLocalAlertChannel(core, voices),
    voices
  );
  const detector = createDetector({ ...core, parseEvent, announcer, journal });
  const smsImporter = createSmsImporter(core, parseEvent, detector);
  const sync = createSyncClient(core, apiClient, accounts);
  const syncScheduler = startSyncScheduler(core, sync);
  // Not awaited: the speech engine warms up while the first payment is stored and chimed.
  voices
    .refreshVoices()
    .catch((error) => device.logError('voices.refreshVoices', error));
  return {
    ...core,
    parseEvent,
    voices,
    announcer,
    detector,
    smsImporter,
    accounts,
    sync,
    syncScheduler,
  };
}
