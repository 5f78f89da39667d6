import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceViews } from '../../../hooks/useDeviceViews';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { colors } from '../../../theme';
import { ContentHiddenContext } from '../../ui';
import { useScanResult } from '../hooks/useScanResult';
import { PayeeSheet } from './PayeeSheet';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  onBack(): void;
  onCameraError(): void;
}

export function Scanner({ onBack, onCameraError }: ScannerProps) {
  const { QrCamera } = useDeviceViews();
  const visibility = useObservable(useServices().device.visibility);
  const isFocused = useIsFocused();
  const isHidden = useContext(ContentHiddenContext);
  const { payee, isCodeRejected, handleCodeRead, dismissPayee } =
    useScanResult();
  const isScanning =
    payee === null && isFocused && visibility === 'foreground' && !isHidden;

  return (
    <View style={styles.screen}>
      {isScanning && (
        <QrCamera onCodeRead={handleCodeRead} onError={onCameraError} />
      )}
      <Viewfinder isCodeRejected={isCodeRejected} onBack={onBack} />
      {payee && (
        <PayeeSheet payee={payee} onClose={dismissPayee} onDone={onBack} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
