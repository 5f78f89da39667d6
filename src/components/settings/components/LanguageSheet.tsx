import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../hooks/useSettings';
import { useSettingsUpdate } from '../../../hooks/useSettingsUpdate';
import { Button, ErrorText, LanguageOptions, Sheet } from '../../ui';

interface LanguageSheetProps {
  setting: 'language' | 'voiceLang';
  onClose(): void;
  children?: ReactNode;
}

/** Stays open after a choice, so that a wrong tap can be corrected in an unfamiliar script. */
export function LanguageSheet({
  setting,
  onClose,
  children,
}: LanguageSheetProps) {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useSettingsUpdate();
  const title = t(
    setting === 'language' ? 'settings.language' : 'settings.voiceLang'
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={update.errorMessage} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <LanguageOptions
        label={title}
        selected={settings[setting]}
        onSelect={(language) => update.runAction({ [setting]: language })}
      />
      {children}
    </Sheet>
  );
}
