import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '../../entries';
import { Button } from '../../ui';

/** Holds the sheet's state, so that opening it does not render Home's list again. */
export function AddEntryButton() {
  const { t } = useTranslation();
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  return (
    <>
      <Button
        isCompact
        icon={Plus}
        label={t('home.addEntry')}
        onPress={() => setIsAddingEntry(true)}
      />
      {isAddingEntry && <EntrySheet onClose={() => setIsAddingEntry(false)} />}
    </>
  );
}
