import BellRing from 'lucide-react-native/icons/bell-ring';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDeviceViews } from '../../hooks/useDeviceViews';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { shareReminder } from '../../services/upi/shareReminder';
import { Button, ErrorText } from '../ui';
import { ShopQrCode } from './components/ShopQrCode';

const QR_IMAGE_SIZE = 320;

interface RemindButtonProps {
  partyName: string;
  balancePaise: number;
}

/** Renders nothing unless the party owes the shop. */
export function RemindButton({ partyName, balancePaise }: RemindButtonProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { captureView } = useDeviceViews();
  const { shopUpiId } = useSettings();
  const isDrawn = useIsDrawn();
  const qrViewRef = useRef<View>(null);
  const reminder = useAction(async () => {
    const qrView = qrViewRef.current;
    const qrImageBase64 = qrView ? await captureView(qrView) : null;
    await shareReminder(services, { partyName, balancePaise, qrImageBase64 });
  });

  if (balancePaise <= 0) {
    return null;
  }
  return (
    <View>
      <Button
        isCompact
        variant="secondary"
        icon={BellRing}
        label={t('remind.button')}
        onPress={reminder.runAction}
        isBusy={reminder.isRunning}
      />
      <ErrorText message={reminder.errorMessage} />
      {isDrawn && shopUpiId !== '' && (
        <View aria-hidden style={styles.clip}>
          <View ref={qrViewRef} collapsable={false} style={styles.qrImage}>
            <ShopQrCode amountPaise={balancePaise} size={QR_IMAGE_SIZE} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The code is laid out for `captureView` and clipped from the screen.
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  qrImage: { width: QR_IMAGE_SIZE, height: QR_IMAGE_SIZE },
});
