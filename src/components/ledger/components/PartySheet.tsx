import { useTranslation } from 'react-i18next';
import {
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_RECORD_PAISE,
} from '../../../../protocol/records';
import { useServices } from '../../../hooks/useServices';
import { addParty, editParty } from '../../../services/ledger/partyActions';
import { OPENING_KINDS } from '../../../services/ledger/partyForm';
import type { Party } from '../../../types/records';
import {
  ActionButton,
  AmountField,
  AppText,
  SegmentedControl,
  Sheet,
  TextField,
} from '../../ui';
import { usePartyForm } from '../hooks/usePartyForm';
import { RememberedNames } from './RememberedNames';

interface PartySheetProps {
  onClose(): void;
  /** The party to edit. Without it the sheet adds one. */
  party?: Party;
  initialName?: string;
  onAdded?(partyId: string): void;
}

export function PartySheet({
  onClose,
  party,
  initialName,
  onAdded,
}: PartySheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { values, errors, isDirty, setField, conflictingParty, submission } =
    usePartyForm(party ?? { name: initialName }, async (fields) => {
      if (party) {
        await editParty(services, party.id, fields);
      } else {
        const { id } = await addParty(services, fields);
        onAdded?.(id);
      }
      onClose();
    });

  return (
    <Sheet
      title={t(party ? 'party.editTitle' : 'ledger.addParty')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={
        <ActionButton
          label={t(conflictingParty ? 'party.saveAnyway' : 'common.save')}
          action={submission}
        />
      }
    >
      <TextField
        label={t('party.name')}
        autoFocus={!party}
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        onChangeText={(text) => setField('name', text)}
        error={
          errors.name &&
          t(`party.errors.${errors.name}`, { limit: MAX_NAME_LENGTH })
        }
        hint={conflictingParty ? undefined : t('party.nameHint')}
      />
      {conflictingParty && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="small"
          color="moneyOut"
        >
          {t('party.nameConflict', { name: conflictingParty.name })}
        </AppText>
      )}
      <TextField
        label={t('party.phone')}
        inputMode="tel"
        value={values.phone}
        onChangeText={(text) => setField('phone', text)}
        error={
          errors.phone &&
          t(`party.errors.${errors.phone}`, { limit: MAX_PHONE_LENGTH })
        }
      />
      <AmountField
        label={t('party.openingAmount')}
        maxPaise={MAX_RECORD_PAISE}
        value={values.openingAmount}
        onChangeText={(text) => setField('openingAmount', text)}
        amountError={errors.openingAmount}
      />
      <SegmentedControl
        label={t('party.openingKind')}
        options={OPENING_KINDS.map((value) => ({
          value,
          label: t(`balance.label.${value}`),
        }))}
        selected={values.openingKind}
        onSelect={(kind) => setField('openingKind', kind)}
      />
      {values.rememberedNames.length > 0 && (
        <RememberedNames
          names={values.rememberedNames}
          onChange={(names) => setField('rememberedNames', names)}
        />
      )}
    </Sheet>
  );
}
