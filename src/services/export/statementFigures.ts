import type { TFunction } from 'i18next';
import { formatCount } from '../../utils/formatCount';
import { formatAmount } from '../../utils/money';
import type { Totals } from '../books/totals';
import { getAveragePaise } from '../reports/report';
import type { PaperColor } from './paperColors';
import type { Figure } from './statement';
import type { Balances } from './statementRecords';

function createAmountFigure(
  label: string,
  amountPaise: number,
  color?: PaperColor
): Figure {
  return { label, value: formatAmount(amountPaise), color };
}

export function listReportFigures(t: TFunction, totals: Totals): Figure[][] {
  const { received, upi, cash, creditGiven, byApp } = totals;
  return [
    [
      createAmountFigure(
        t('reports.totalReceived'),
        received.amountPaise,
        'moneyIn'
      ),
      createAmountFigure(t('common.upi'), upi.amountPaise),
      createAmountFigure(t('common.cash'), cash.amountPaise),
      createAmountFigure(
        t('common.creditGiven'),
        creditGiven.amountPaise,
        'moneyOut'
      ),
    ],
    [
      { label: t('reports.paymentCount'), value: formatCount(received.count) },
      createAmountFigure(t('reports.average'), getAveragePaise(received)),
      ...byApp
        .filter(({ upiApp }) => upiApp !== 'none')
        .map(({ upiApp, amountPaise }) =>
          createAmountFigure(t(`apps.${upiApp}`), amountPaise)
        ),
    ],
  ];
}

export function listPartyFigures(
  t: TFunction,
  totals: Totals,
  balances: Balances
): Figure[][] {
  return [
    [
      createAmountFigure(t('export.pdf.openingBalance'), balances.openingPaise),
      createAmountFigure(
        t('common.creditGiven'),
        totals.creditGiven.amountPaise,
        'moneyOut'
      ),
      createAmountFigure(
        t('common.received'),
        totals.received.amountPaise,
        'moneyIn'
      ),
      createAmountFigure(t('export.pdf.closingBalance'), balances.closingPaise),
    ],
  ];
}
