import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../../protocol/records';
import {
  NO_PARTY,
  type PartyChoice,
} from '../../../services/ledger/partyChoice';
import { spacing } from '../../../theme';
import { AppText, ErrorText, TextField } from '../../ui';
import { PartySuggestions } from './PartySuggestions';
import { SelectedPartyCard } from './SelectedPartyCard';

interface PartyFieldProps {
  choice: PartyChoice;
  onChange(choice: PartyChoice): void;
  error?: string;
  /** Parties with a name like this one are suggested first. */
  payerName?: string;
}

export function PartyField({
  choice,
  onChange,
  error,
  payerName,
}: PartyFieldProps) {
  const { t } = useTranslation();
  // The error and suggestions come before the input, where the keyboard cannot cover them.
  return (
    <View style={styles.field}>
      <AppText variant="small" color="secondary">
        {t('partyField.label')}
      </AppText>
      <ErrorText message={error} />
      {choice.kind === 'text' ? (
        <View style={styles.search}>
          <PartySuggestions
            search={choice.name}
            payerName={payerName}
            onSelect={onChange}
          />
          <TextField
            label={t('partyField.label')}
            isLabelHidden
            placeholder={t('partyField.placeholder')}
            value={choice.name}
            onChangeText={(name) => onChange({ kind: 'text', name })}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
      ) : (
        <SelectedPartyCard
          selected={choice}
          onClear={() => onChange(NO_PARTY)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  search: { gap: spacing.small },
});
