import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, ListRow } from '../../ui';

interface RememberedNamesProps {
  names: readonly string[];
  onChange(names: string[]): void;
}

export function RememberedNames({ names, onChange }: RememberedNamesProps) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="small" color="secondary">
        {t('party.rememberedNames')}
      </AppText>
      {names.map((name) => (
        <ListRow
          key={name}
          title={name}
          trailing={
            <IconButton
              icon={X}
              color="danger"
              label={t('party.forgetName', { name })}
              onPress={() => onChange(names.filter((other) => other !== name))}
            />
          }
        />
      ))}
    </View>
  );
}
