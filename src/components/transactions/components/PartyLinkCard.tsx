import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ListedRow } from '../../../services/books/rowList';
import { PartyLinkSheet } from '../../ledger/components/PartyLinkSheet';
import { useUnlinkRow } from '../../ledger/hooks/useUnlinkRow';
import { AppText, Button, ButtonRow, Card, ErrorText, ListRow } from '../../ui';

interface PartyLinkCardProps {
  row: ListedRow;
}

export function PartyLinkCard({ row }: PartyLinkCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unlinking = useUnlinkRow(row);
  const [isLinking, setIsLinking] = useState(false);
  const { partyId, linkedPartyName } = row;
  const isReceived = row.direction === 'received';

  return (
    <Card>
      {partyId !== null && linkedPartyName !== null ? (
        <>
          <ListRow
            icon={User}
            title={t('transactions.linkedParty', { name: linkedPartyName })}
            description={
              row.isAutoLinked ? t('partyLink.automatic') : undefined
            }
            onPress={() => navigation.navigate('PartyDetail', { partyId })}
          />
          <ButtonRow>
            {isReceived && (
              <Button
                isCompact
                variant="secondary"
                icon={Unlink}
                label={t('partyLink.unlink')}
                onPress={unlinking.runAction}
                isBusy={unlinking.isRunning}
              />
            )}
            <Button
              isCompact
              variant="secondary"
              icon={Link}
              label={t('transactionDetail.changeParty')}
              onPress={() => setIsLinking(true)}
            />
          </ButtonRow>
          <ErrorText message={unlinking.errorMessage} />
        </>
      ) : (
        <>
          {isReceived && (
            <AppText variant="small" color="secondary">
              {t('transactionDetail.notLinked')}
            </AppText>
          )}
          <Button
            isCompact
            icon={Link}
            label={t('partyLink.title')}
            onPress={() => setIsLinking(true)}
          />
        </>
      )}
      {isLinking && (
        <PartyLinkSheet row={row} onClose={() => setIsLinking(false)} />
      )}
    </Card>
  );
}
