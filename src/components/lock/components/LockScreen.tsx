import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../hooks/useServices';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText, Button, ErrorText, Icon } from '../../ui';
import { useAppLock } from '../hooks/useAppLock';

/**
 * A modal is the top window: it covers native dialogs and receives the back button
 * in place of the hidden screens. It prompts unasked only once, when it is shown, so
 * a return from the passcode Activity cannot start another prompt.
 */
export function LockScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const lock = useAppLock();
  const { top, bottom } = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  // Not `useAction`: Unlock must work even if an earlier prompt never reported a result.
  function requestUnlock(): void {
    setHasFailed(false);
    lock.requestUnlock().catch((error) => {
      device.logError('requestUnlock', error);
      setHasFailed(true);
    });
  }

  return (
    <Modal
      aria-label={t('lock.lockedTitle')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={requestUnlock}
      onRequestClose={() => BackHandler.exitApp()}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.message}>
            <View style={styles.badge}>
              <Icon glyph={LockKeyhole} color="accent" size={sizes.largeIcon} />
            </View>
            <AppText role="heading" variant="title" isCentered>
              {t('lock.lockedTitle')}
            </AppText>
            <AppText color="secondary" isCentered>
              {t('lock.lockedHint')}
            </AppText>
          </View>
          <ErrorText message={hasFailed ? t('lock.promptFailed') : null} />
          <AppText variant="small" color="muted" isCentered>
            {t('lock.methodHint')}
          </AppText>
          <Button
            icon={Fingerprint}
            label={t('lock.unlock')}
            onPress={requestUnlock}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.medium, padding: spacing.gutter },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  badge: {
    marginBottom: spacing.medium,
    padding: spacing.hero,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
