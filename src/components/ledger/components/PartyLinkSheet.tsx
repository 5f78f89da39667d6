import Link from 'lucide-react-native/icons/link';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { getPartyBalance } from '../../../services/ledger/balances';
import { formatBalanceSentence } from '../../../services/ledger/balanceText';
import {
  NO_PARTY,
  type PartyChoice,
} from '../../../services/ledger/partyChoice';
import {
  getNameToRemember,
  linkRowToParty,
} from '../../../services/ledger/partyLinks';
import type { TransactionRow } from '../../../types/records';
import { formatAmount } from '../../../utils/money';
import { PartyField } from '../../entries';
import {
  ActionButton,
  AppText,
  Sheet,
  SwitchRow,
  useShowToast,
} from '../../ui';

interface PartyLinkSheetProps {
  row: TransactionRow;
  onClose(): void;
}

export function PartyLinkSheet({ row, onClose }: PartyLinkSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = services;
  const showToast = useShowToast();
  const [choice, setChoice] = useState(NO_PARTY);
  const [isPartyMissing, setIsPartyMissing] = useState(false);
  const [isRememberOn, setIsRememberOn] = useState(true);
  const { data: nameToRemember } = useLiveQuery(
    useCallback(
      async () =>
        choice.kind === 'text'
          ? null
          : getNameToRemember(store, row.id, choice),
      [store, row.id, choice]
    )
  );

  function changeChoice(nextChoice: PartyChoice): void {
    setChoice(nextChoice);
    setIsPartyMissing(false);
  }

  const linking = useAction(async () => {
    if (choice.kind === 'text') {
      setIsPartyMissing(true);
      return;
    }
    const partyId = await linkRowToParty(services, row.id, choice, {
      shouldRememberName: isRememberOn && Boolean(nameToRemember),
    });
    const balance = formatBalanceSentence(
      t,
      choice.name,
      await getPartyBalance(store, partyId)
    );
    showToast({ message: t('partyLink.linked', { balance }) });
    onClose();
  });

  return (
    <Sheet
      title={t('partyLink.title')}
      onClose={onClose}
      hasUnsavedInput={choice.kind === 'new'}
      footer={
        <ActionButton
          icon={Link}
          label={t('partyLink.link')}
          action={linking}
        />
      }
    >
      <AppText variant="strong">
        {[
          formatAmount(row.amountPaise),
          row.partyName || t('common.unknownPayer'),
        ].join(' · ')}
      </AppText>
      <PartyField
        choice={choice}
        onChange={changeChoice}
        payerName={row.partyName}
        error={isPartyMissing ? t('partyLink.partyRequired') : undefined}
      />
      {nameToRemember && choice.kind !== 'text' ? (
        <SwitchRow
          title={t('partyLink.remember', { name: nameToRemember })}
          description={t('partyLink.rememberHint', { party: choice.name })}
          isOn={isRememberOn}
          onChange={setIsRememberOn}
        />
      ) : null}
    </Sheet>
  );
}
