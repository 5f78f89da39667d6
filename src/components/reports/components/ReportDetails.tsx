import { useTranslation } from 'react-i18next';
import type { Report } from '../../../services/reports/report';
import { EmptyState } from '../../ui';
import { AppBreakdown } from './AppBreakdown';
import { ReportFigures } from './ReportFigures';

interface ReportDetailsProps {
  report: Report;
}

export function ReportDetails({ report }: ReportDetailsProps) {
  const { t } = useTranslation();
  const { totals } = report.selected;
  const hasPayments = totals.received.count > 0;
  return (
    <>
      {(hasPayments || totals.creditGiven.count > 0) && (
        <ReportFigures report={report} />
      )}
      {hasPayments ? (
        <AppBreakdown totals={totals} />
      ) : (
        <EmptyState
          title={t(`reports.emptyTitles.${report.unit}`)}
          hint={t('reports.emptyHint')}
        />
      )}
    </>
  );
}
