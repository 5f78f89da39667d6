import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { ListRow, Touchable } from '../../ui';

interface CheckboxRowProps {
  title: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({
  title,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow
        icon={isChecked ? SquareCheck : Square}
        iconColor={isChecked ? 'accent' : 'secondary'}
        title={title}
        description={description}
      />
    </Touchable>
  );
}
