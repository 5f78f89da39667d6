import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseContact, type Contact } from '../../../../protocol/contact';
import { SIGN_IN_CODE_LENGTH } from '../../../../protocol/messages';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import type { Catalog } from '../../../locales';
import {
  getApiFailure,
  type ApiFailure,
} from '../../../services/sync/apiClient';
import { convertToAsciiDigits } from '../../../utils/digits';
import { useShowToast } from '../../ui';

type SignInError = keyof Catalog['signIn']['errors'];

function getSignInError(failure: ApiFailure, contact: Contact): SignInError {
  switch (failure) {
    case 'invalid_contact':
      return 'contact';
    case 'invalid_code':
      return 'wrongCode';
    case 'rate_limited':
      return 'rateLimited';
    case 'delivery_failed':
      return 'delivery';
    case 'unsupported_contact':
      return contact.kind === 'mobile' ? 'emailOnly' : 'mobileOnly';
    default:
      return 'unreachable';
  }
}

function parseCode(text: string): string | null {
  const digits = convertToAsciiDigits(text).replace(/\D/g, '');
  return digits.length === SIGN_IN_CODE_LENGTH ? digits : null;
}

export function useSignIn(onSignedIn: () => void) {
  const { t } = useTranslation();
  const { accounts, sync } = useServices();
  const showToast = useShowToast();
  /** Set once a code has been sent. */
  const [recipient, setRecipient] = useState<Contact | null>(null);
  const [codeText, setCodeText] = useState('');
  const [error, setError] = useState<SignInError | null>(null);

  const request = useAction(
    async (contact: Contact, operation: () => Promise<void>) => {
      setError(null);
      try {
        await operation();
      } catch (requestError) {
        const failure = getApiFailure(requestError);
        if (failure === null) {
          throw requestError;
        }
        setError(getSignInError(failure, contact));
      }
    }
  );

  function sendCode(contactText: string): void {
    const contact = parseContact(convertToAsciiDigits(contactText));
    if (!contact) {
      setError('contact');
      return;
    }
    void request.runAction(contact, async () => {
      await accounts.requestCode(contact.value);
      if (recipient) {
        showToast({ message: t('signIn.resent') });
      }
      setRecipient(contact);
      setCodeText('');
    });
  }

  function submitCode(text: string): void {
    const code = parseCode(text);
    if (!recipient || code === null) {
      setError('codeFormat');
      return;
    }
    void request.runAction(recipient, async () => {
      await accounts.signIn(recipient.value, code);
      void sync.syncNow();
      onSignedIn();
    });
  }

  /** The last digit submits the code, which saves a tap. */
  function changeCodeText(text: string): void {
    setCodeText(text);
    setError(null);
    if (parseCode(text) !== null) {
      submitCode(text);
    }
  }

  function changeContact(): void {
    setRecipient(null);
    setError(null);
  }

  return {
    recipient,
    codeText,
    errorMessage: error ? t(`signIn.errors.${error}`) : request.errorMessage,
    isBusy: request.isRunning,
    sendCode,
    changeCodeText,
    submitCode,
    changeContact,
  };
}
