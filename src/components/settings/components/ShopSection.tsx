import QrCode from 'lucide-react-native/icons/qr-code';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../hooks/useSettings';
import { ShopUpiIdSheet } from '../../collect';
import { Card, ListRow, Section } from '../../ui';
import { ShopNameSheet } from './ShopNameSheet';

export function ShopSection() {
  const { t } = useTranslation();
  const { shopName, shopUpiId } = useSettings();
  const [openSheet, setOpenSheet] = useState<'name' | 'upiId' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('settings.shopSection')}>
      <Card>
        <ListRow
          icon={Store}
          title={t('settings.shopName')}
          description={shopName || t('settings.notSet')}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon={QrCode}
          title={t('settings.upiId')}
          description={shopUpiId || t('settings.upiIdHint')}
          onPress={() => setOpenSheet('upiId')}
        />
      </Card>
      {openSheet === 'name' && <ShopNameSheet onClose={closeSheet} />}
      {openSheet === 'upiId' && <ShopUpiIdSheet onClose={closeSheet} />}
    </Section>
  );
}
