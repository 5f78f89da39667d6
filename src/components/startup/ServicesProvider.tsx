import type { i18n as I18n } from 'i18next';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useObservable } from '../../hooks/useObservable';
import { ServicesContext } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';
import { runForegroundTask } from '../../services/lifecycleTasks';
import type { Runtime } from '../../services/runtime';
import {
  DEFAULT_SETTINGS,
  loadSettings,
} from '../../services/settings/settingsStore';
import { createTranslations } from '../../services/settings/translations';
import { createObservable } from '../../utils/observable';
import { LanguageProvider } from './LanguageProvider';
import { StartupFailureScreen } from './StartupFailureScreen';

interface ServicesProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

interface StartupResult {
  i18n: I18n;
  services?: Services;
  error?: unknown;
}

async function startServices({
  device,
  getServices,
}: Runtime): Promise<StartupResult> {
  try {
    const services = await getServices();
    return { services, i18n: services.i18n };
  } catch (error) {
    device.logError('startServices', error);
    const settings = await loadSettings(device.keyValueStorage).catch(() =>
      createObservable(DEFAULT_SETTINGS)
    );
    return { error, i18n: await createTranslations(settings) };
  }
}

/** Renders `children` once the services are ready, or explains why the store did not open. */
export function ServicesProvider({ runtime, children }: ServicesProviderProps) {
  const [result, setResult] = useState<StartupResult | null>(null);
  const visibility = useObservable(runtime.device.visibility);
  const services = result?.services;
  const attemptStartup = useCallback(() => {
    void startServices(runtime).then(setResult);
  }, [runtime]);

  useEffect(attemptStartup, [attemptStartup]);

  useEffect(() => {
    if (services && visibility === 'foreground') {
      void runForegroundTask(runtime);
    }
  }, [runtime, services, visibility]);

  return (
    result && (
      <LanguageProvider i18n={result.i18n}>
        {services ? (
          <ServicesContext value={services}>{children}</ServicesContext>
        ) : (
          <StartupFailureScreen error={result.error} onRetry={attemptStartup} />
        )}
      </LanguageProvider>
    )
  );
}
