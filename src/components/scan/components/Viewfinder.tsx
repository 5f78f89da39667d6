import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../../theme';
import { AppText, TitleBar } from '../../ui';
import { ScanNotice } from './ScanNotice';

const FRAME_SIZE = 250;
const CORNER_SIZE = 40;
const CORNER_WIDTH = 4;
const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

interface ViewfinderProps {
  isCodeRejected: boolean;
  onBack(): void;
  /** Controls at the foot, within reach of a thumb. */
  children?: ReactNode;
}

/** Dims the camera preview around a clear square. */
export function Viewfinder({
  isCodeRejected,
  onBack,
  children,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const borderColor = isCodeRejected ? colors.danger : colors.accent;
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.shade, { paddingTop: top }]}>
        <TitleBar title={t('scan.title')} onBack={onBack} />
      </View>
      <View style={styles.frameRow}>
        <View style={styles.shade} />
        <View style={styles.frame}>
          {CORNERS.map((corner) => (
            <View
              key={corner}
              style={[styles.corner, styles[corner], { borderColor }]}
            />
          ))}
        </View>
        <View style={styles.shade} />
      </View>
      <View style={styles.shade} />
      <View style={[styles.message, { bottom }]}>
        {isCodeRejected ? (
          <ScanNotice
            icon={TriangleAlert}
            color="danger"
            title={t('scan.notUpiTitle')}
            message={t('scan.notUpiHint')}
          />
        ) : (
          <AppText isCentered>{t('scan.aimHint')}</AppText>
        )}
        <View style={styles.controls}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: colors.backdrop },
  frameRow: { flexDirection: 'row' },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
  topLeft: { borderTopWidth: CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  topRight: {
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
  },
  bottomLeft: {
    bottom: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
  },
  bottomRight: {
    right: 0,
    bottom: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
  },
  message: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  controls: { alignItems: 'center' },
});
