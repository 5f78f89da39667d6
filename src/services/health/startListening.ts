import type { ListenerStatus } from '../../types/device';
import type { CoreServices } from '../coreServices';

/**
 * Rebinds a disconnected listener, and starts the foreground service or refreshes
 * its labels. Never rejects: a failure shows in the next `ListenerStatus`.
 */
export async function startListening(
  { device, i18n, settings }: CoreServices,
  status: ListenerStatus
): Promise<void> {
  const logError = (error: unknown) => device.logError('startListening', error);
  const t = i18n.getFixedT(settings.getState().language);
  if (!status.isConnected) {
    await device.listener.requestRebind().catch(logError);
  }
  await device.listener
    .startForegroundService({
      channelName: t('listeningService.channelName'),
      listeningTitle: t('listeningService.listeningTitle'),
      listeningText: t('listeningService.listeningText'),
      stoppedTitle: t('listeningService.stoppedTitle'),
      stoppedText: t('listeningService.stoppedText'),
    })
    .catch(logError);
}
