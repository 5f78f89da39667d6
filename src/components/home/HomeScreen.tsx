import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import type { MarkedRow } from '../../services/books/possibleRepeats';
import { colors, radii, sizes, spacing } from '../../theme';
import { SyncNotices } from '../account';
import { ListeningBanner } from '../health';
import { ReviewBanner } from '../review';
import { RowList, TransactionCard, useRowList } from '../transactions';
import { Button, ButtonRow, EmptyState, Screen } from '../ui';
import { AddEntryButton } from './components/AddEntryButton';
import { TodayCard } from './components/TodayCard';
import { useTabPreload } from './hooks/useTabPreload';

const renderRow = (row: MarkedRow) => <TransactionCard row={row} />;

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { shopName } = useSettings();
  const today = useToday();
  const filter = useMemo(() => ({ range: today }), [today]);
  const pages = useRowList(filter);
  const totals = pages.content?.totals;
  const [buttonHeight, setButtonHeight] = useState<number>(sizes.touchTarget);
  useTabPreload(!pages.query.isPending);

  return (
    <Screen title={shopName || t('common.appName')} isScrollable={false}>
      <RowList
        pages={pages}
        bottomInset={buttonHeight + spacing.medium}
        header={
          <>
            <ListeningBanner />
            <ReviewBanner />
            <SyncNotices />
            {totals && <TodayCard totals={totals} />}
            <ButtonRow>
              <Button
                variant="moneyIn"
                icon={QrCode}
                label={t('collect.title')}
                onPress={() => navigation.navigate('Collect')}
              />
              <Button
                variant="moneyOut"
                icon={ScanLine}
                label={t('scan.title')}
                onPress={() => navigation.navigate('ScanAndPay')}
              />
            </ButtonRow>
          </>
        }
        emptyState={
          <EmptyState title={t('home.emptyTitle')} hint={t('home.emptyHint')} />
        }
        renderRow={renderRow}
      />
      <View
        style={styles.floatingButton}
        // The height is 0 while another screen covers this one.
        onLayout={({ nativeEvent }) =>
          setButtonHeight(nativeEvent.layout.height || buttonHeight)
        }
      >
        <AddEntryButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.medium,
    maxWidth: '80%',
    borderRadius: radii.button,
    boxShadow: `0 2px 12px ${colors.backdrop}`,
  },
});
