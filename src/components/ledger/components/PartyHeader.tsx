import Link from 'lucide-react-native/icons/link';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBalanceKind } from '../../../services/ledger/balanceText';
import { sizes, spacing } from '../../../theme';
import type { Party, TransactionRow } from '../../../types/records';
import { RemindButton } from '../../collect/RemindButton';
import { PartyStatementButton } from '../../export';
import { AppText, Banner, ButtonRow, HeroCard, Icon } from '../../ui';
import { BALANCE_COLORS } from '../balanceColors';
import { LinkOfferSheet } from './LinkOfferSheet';

interface PartyHeaderProps {
  party: Party;
  balancePaise: number;
  offeredRows: TransactionRow[];
}

export function PartyHeader({
  party,
  balancePaise,
  offeredRows,
}: PartyHeaderProps) {
  const { t } = useTranslation();
  // A snapshot, so the owner's answer covers only the payments that the sheet showed.
  const [rowsInReview, setRowsInReview] = useState<TransactionRow[] | null>(
    null
  );
  const kind = getBalanceKind(balancePaise);
  return (
    <View style={styles.header}>
      <HeroCard
        label={t(`balance.heading.${kind}`, { name: party.name })}
        amountPaise={Math.abs(balancePaise)}
        color={BALANCE_COLORS[kind]}
      >
        {party.phone ? (
          <View style={styles.phone}>
            <Icon glyph={Phone} color="secondary" size={sizes.smallIcon} />
            <AppText selectable color="secondary" style={styles.phoneText}>
              {party.phone}
            </AppText>
          </View>
        ) : null}
        {party.rememberedNames.length > 0 && (
          <AppText variant="caption" color="muted" isCentered numberOfLines={2}>
            {t('party.alsoPaysAs', { names: party.rememberedNames.join(', ') })}
          </AppText>
        )}
      </HeroCard>
      <ButtonRow>
        {kind === 'toCollect' && (
          <RemindButton partyName={party.name} balancePaise={balancePaise} />
        )}
        <PartyStatementButton party={party} />
      </ButtonRow>
      {offeredRows.length > 0 && (
        <Banner
          tone="info"
          icon={Link}
          title={t('linkOffer.banner', { count: offeredRows.length })}
          onPress={() => setRowsInReview(offeredRows)}
        />
      )}
      {rowsInReview && (
        <LinkOfferSheet
          party={party}
          balancePaise={balancePaise}
          rows={rowsInReview}
          onClose={() => setRowsInReview(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingBottom: spacing.tiny },
  phone: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
  },
  phoneText: { flexShrink: 1 },
});
