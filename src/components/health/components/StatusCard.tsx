import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../../theme';
import type { HealthReport } from '../../../types/health';
import { AppText, Icon, type IconGlyph } from '../../ui';

const STATUS_ICONS: Record<
  HealthReport['status'],
  { glyph: IconGlyph; color: ColorName }
> = {
  critical: { glyph: OctagonAlert, color: 'danger' },
  warning: { glyph: TriangleAlert, color: 'moneyOut' },
  starting: { glyph: Hourglass, color: 'accent' },
  ready: { glyph: CircleCheck, color: 'moneyIn' },
};

interface StatusCardProps {
  status: HealthReport['status'];
}

export function StatusCard({ status }: StatusCardProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Icon {...STATUS_ICONS[status]} size={sizes.largeIcon} />
      <AppText aria-live="polite" variant="heading" isCentered>
        {t(`health.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
});
