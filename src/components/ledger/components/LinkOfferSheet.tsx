import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { getBalanceChange } from '../../../services/ledger/balances';
import { formatBalanceSentence } from '../../../services/ledger/balanceText';
import { answerLinkOffer } from '../../../services/ledger/linkOffers';
import type { Party, TransactionRow } from '../../../types/records';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/money';
import { AppText, Button, ErrorText, Sheet } from '../../ui';
import { CheckboxRow } from './CheckboxRow';

interface LinkOfferSheetProps {
  party: Party;
  balancePaise: number;
  rows: TransactionRow[];
  onClose(): void;
}

export function LinkOfferSheet({
  party,
  balancePaise,
  rows,
  onClose,
}: LinkOfferSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [checkedRows, setCheckedRows] = useState<TransactionRow[]>([]);
  const answer = useAction(async () => {
    await answerLinkOffer(
      services,
      party.id,
      rows,
      checkedRows.map((row) => row.id)
    );
    onClose();
  });

  function setRowChecked(row: TransactionRow, isChecked: boolean): void {
    const otherRows = checkedRows.filter((other) => other !== row);
    setCheckedRows(isChecked ? [...otherRows, row] : otherRows);
  }

  const count = checkedRows.length;
  const newBalancePaise = checkedRows.reduce(
    (sum, row) => sum + getBalanceChange(row),
    balancePaise
  );
  return (
    <Sheet
      title={t('linkOffer.title', { name: party.name })}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={answer.errorMessage} />
          {count > 0 && (
            <AppText aria-live="polite" variant="label" isCentered>
              {t('linkOffer.preview', {
                balance: formatBalanceSentence(t, party.name, newBalancePaise),
              })}
            </AppText>
          )}
          <Button
            variant={count > 0 ? 'primary' : 'secondary'}
            label={
              count > 0
                ? t('linkOffer.link', { count })
                : t('linkOffer.linkNone')
            }
            onPress={answer.runAction}
            isBusy={answer.isRunning}
          />
        </>
      }
    >
      <AppText variant="small" color="secondary">
        {t('linkOffer.hint')}
      </AppText>
      {rows.length > 1 && (
        <CheckboxRow
          title={t('linkOffer.selectAll')}
          isChecked={count === rows.length}
          onChange={(isChecked) => setCheckedRows(isChecked ? rows : [])}
        />
      )}
      {rows.map((row) => (
        <CheckboxRow
          key={row.id}
          title={[formatAmount(row.amountPaise), row.partyName].join(' · ')}
          description={[
            formatDateAndTime(t, row.occurredAt),
            t(`apps.${row.upiApp}`),
          ].join(' · ')}
          isChecked={checkedRows.includes(row)}
          onChange={(isChecked) => setRowChecked(row, isChecked)}
        />
      ))}
    </Sheet>
  );
}
