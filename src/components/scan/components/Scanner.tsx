import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceViews } from '../../../hooks/useDeviceViews';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { colors } from '../../../theme';
import { Button, ContentHiddenContext } from '../../ui';
import { useScanResult } from '../hooks/useScanResult';
import { PayeeSheet } from './PayeeSheet';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  onBack(): void;
  onCameraError(): void;
}

export function Scanner({ onBack, onCameraError }: ScannerProps) {
  const { t } = useTranslation();
  const { QrCamera } = useDeviceViews();
  const visibility = useObservable(useServices().device.visibility);
  const isFocused = useIsFocused();
  const isHidden = useContext(ContentHiddenContext);
  const { payee, isCodeRejected, handleCodeRead, dismissPayee } =
    useScanResult();
  const isScanning =
    payee === null && isFocused && visibility === 'foreground' && !isHidden;
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The torch goes out with the camera.
  if (isTorchOn && !isScanning) {
    setIsTorchOn(false);
  }

  return (
    <View style={styles.screen}>
      {isScanning && (
        <QrCamera
          isTorchOn={isTorchOn}
          onCodeRead={handleCodeRead}
          onError={onCameraError}
        />
      )}
      <Viewfinder isCodeRejected={isCodeRejected} onBack={onBack}>
        {isScanning && (
          <Button
            isCompact
            variant={isTorchOn ? 'primary' : 'secondary'}
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={isTorchOn ? t('scan.turnTorchOff') : t('scan.turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Viewfinder>
      {payee && (
        <PayeeSheet payee={payee} onClose={dismissPayee} onDone={onBack} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
