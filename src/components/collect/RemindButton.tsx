import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useViewCapture } from '../../hooks/useViewCapture';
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
  const { shopUpiId } = useSettings();
  const { captureImage, viewProps } = useViewCapture('png');
  const reminder = useAction(async () => {
    const qrImageBase64 = shopUpiId === '' ? null : await captureImage();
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
      {viewProps && (
        <View aria-hidden style={styles.clip}>
          <View {...viewProps} style={styles.qrImage}>
            <ShopQrCode amountPaise={balancePaise} size={QR_IMAGE_SIZE} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The code is laid out for its capture and clipped from the screen.
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  qrImage: { width: QR_IMAGE_SIZE, height: QR_IMAGE_SIZE },
});
