import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { EmptyState, ErrorState, Screen } from '../ui';
import { CameraDenied } from './components/CameraDenied';
import { Scanner } from './components/Scanner';
import { Viewfinder } from './components/Viewfinder';
import { useCameraPermission } from './hooks/useCameraPermission';

export function ScanAndPayScreen() {
  const { t } = useTranslation();
  const { goBack } = useRootNavigation();
  const { status, requestCamera } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const handleCameraError = useCallback(() => setHasCameraFailed(true), []);

  if (status === null) {
    return <Viewfinder isCodeRejected={false} onBack={goBack} />;
  }
  if (status === 'granted' && !hasCameraFailed) {
    return <Scanner onBack={goBack} onCameraError={handleCameraError} />;
  }
  return (
    <Screen title={t('scan.title')} onBack={goBack}>
      <View style={styles.problem}>
        {status === 'granted' && (
          <ErrorState
            title={t('scan.cameraFailedTitle')}
            hint={t('scan.cameraFailedHint')}
            onRetry={() => setHasCameraFailed(false)}
          />
        )}
        {status === 'unavailable' && (
          <EmptyState
            icon={CameraOff}
            title={t('scan.noCameraTitle')}
            hint={t('scan.noCameraHint')}
          />
        )}
        {(status === 'denied' || status === 'blocked') && (
          <CameraDenied
            canRequestAgain={status === 'denied'}
            onRequest={requestCamera}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  problem: { flexGrow: 1, justifyContent: 'center' },
});
