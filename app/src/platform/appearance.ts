import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { AppServices } from '../services/appServices';

export const applyAppearance: AppServices['applyAppearance'] = ({ theme, colorScheme }) => {
  Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  void setBackgroundColorAsync(theme.colors.page);
};
