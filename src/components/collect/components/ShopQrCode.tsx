import QRCode from 'react-native-qrcode-svg';
import { useSettings } from '../../../hooks/useSettings';
import { createCollectLink } from '../../../services/upi/collectLink';
import { colors } from '../../../theme';

// About the four modules of light margin that scanners need against a dark page.
const QUIET_ZONE_RATIO = 0.1;

interface ShopQrCodeProps {
  amountPaise: number | null;
  size: number;
}

export function ShopQrCode({ amountPaise, size }: ShopQrCodeProps) {
  const settings = useSettings();
  return (
    <QRCode
      value={createCollectLink(settings, amountPaise)}
      size={size}
      quietZone={size * QUIET_ZONE_RATIO}
      color={colors.onBright}
      backgroundColor={colors.text}
    />
  );
}
