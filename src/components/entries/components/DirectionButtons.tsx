import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import type { Direction } from '../../../types/records';
import { Button, ButtonRow } from '../../ui';

interface DirectionButtonsProps {
  onPress(direction: Direction): void;
  isDisabled?: boolean;
}

export function DirectionButtons({
  onPress,
  isDisabled,
}: DirectionButtonsProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="moneyIn"
        icon={ArrowDownLeft}
        label={t('entry.directions.received')}
        onPress={() => onPress('received')}
        isDisabled={isDisabled}
      />
      <Button
        variant="moneyOut"
        icon={ArrowUpRight}
        label={t('entry.directions.given')}
        onPress={() => onPress('given')}
        isDisabled={isDisabled}
      />
    </ButtonRow>
  );
}
