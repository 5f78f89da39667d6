import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { spacing, textVariants } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { AppText, Button, EmptyState, Screen, TextField } from '../ui';
import { formatContact } from './formatContact';
import { useSignIn } from './hooks/useSignIn';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const account = useObservable(useServices().accounts);
  const [contactText, setContactText] = useState(account?.contact ?? '');
  const {
    recipient,
    codeText,
    errorMessage,
    isBusy,
    sendCode,
    changeCodeText,
    submitCode,
    changeContact,
  } = useSignIn(navigation.goBack);
  const submitStep = () =>
    recipient ? submitCode(codeText) : sendCode(contactText);

  return (
    <Screen
      title={t('signIn.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t(recipient ? 'signIn.submit' : 'signIn.sendCode')}
          onPress={submitStep}
          isBusy={isBusy}
        />
      }
    >
      {recipient ? (
        <>
          <AppText color="secondary">
            {t('signIn.codeSent', { contact: formatContact(recipient.value) })}
          </AppText>
          <TextField
            key="code"
            label={t('signIn.codeLabel')}
            value={codeText}
            onChangeText={changeCodeText}
            onSubmitEditing={submitStep}
            error={errorMessage}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={styles.code}
          />
          <Button
            isCompact
            variant="link"
            label={t('signIn.resend')}
            onPress={() => sendCode(recipient.value)}
          />
          <Button
            isCompact
            variant="link"
            label={t('signIn.changeContact')}
            onPress={changeContact}
          />
        </>
      ) : (
        <>
          <EmptyState
            icon={CloudUpload}
            title={t(
              account?.isSessionExpired
                ? 'account.expiredRow'
                : 'account.signInRow'
            )}
            hint={t(
              account?.isSessionExpired ? 'account.expiredHint' : 'signIn.intro'
            )}
          />
          <TextField
            key="contact"
            label={t('signIn.contactLabel')}
            value={contactText}
            onChangeText={setContactText}
            onSubmitEditing={submitStep}
            error={errorMessage}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: textVariants.title.fontSize,
    fontWeight: textVariants.title.fontWeight,
    letterSpacing: spacing.small,
    textAlign: 'center',
  },
});
