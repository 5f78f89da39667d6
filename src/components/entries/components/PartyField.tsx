import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../../protocol/records';
import {
  NO_PARTY,
  type PartyChoice,
} from '../../../services/ledger/partyChoice';
import { spacing } from '../../../theme';
import { AppText, TextField } from '../../ui';
import { PartySuggestions } from './PartySuggestions';
import { SelectedPartyCard } from './SelectedPartyCard';

interface PartyFieldProps {
  choice: PartyChoice;
  onChange(choice: PartyChoice): void;
  error?: string;
  /** Suggested as a new party, after the parties with a name like it. */
  payerName?: string;
}

export function PartyField({
  choice,
  onChange,
  error,
  payerName,
}: PartyFieldProps) {
  const { t } = useTranslation();
  if (choice.kind !== 'text') {
    return (
      <View style={styles.field}>
        <AppText variant="small" color="secondary">
          {t('partyField.label')}
        </AppText>
        <SelectedPartyCard
          selected={choice}
          onClear={() => onChange(NO_PARTY)}
        />
      </View>
    );
  }
  return (
    <View style={styles.search}>
      <TextField
        label={t('partyField.label')}
        placeholder={t('partyField.placeholder')}
        value={choice.name}
        onChangeText={(name) => onChange({ kind: 'text', name })}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PartySuggestions
        search={choice.name}
        payerName={payerName}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  search: { gap: spacing.small },
});
