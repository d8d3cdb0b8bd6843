import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from './Icon';

const icons = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleCheck, unchecked: Circle },
};

export function CheckMark({
  type = 'checkbox',
  isChecked,
}: {
  type?: keyof typeof icons;
  isChecked: boolean;
}) {
  return isChecked ? (
    <Icon icon={icons[type].checked} color="accent" />
  ) : (
    <Icon icon={icons[type].unchecked} color="inputBorder" />
  );
}
