import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '../ui';
import { DeleteDataDialog } from './components/DeleteDataDialog';

export function DeleteDataSection() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={t('deleteData.section')}>
      <Card>
        <ListRow
          icon={Trash}
          iconColor="danger"
          title={t('deleteData.row')}
          description={t('deleteData.rowHint')}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <DeleteDataDialog onClose={() => setIsConfirming(false)} />
      )}
    </Section>
  );
}
