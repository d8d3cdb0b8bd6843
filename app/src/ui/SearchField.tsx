import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { spacing } from './theme';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={{ paddingStart: spacing.md }}>
          <Icon icon={Search} color="muted" size={20} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            color="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
