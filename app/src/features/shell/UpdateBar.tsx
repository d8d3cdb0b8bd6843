import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useServices } from '../../services/appServices';
import { Button } from '../../ui/Button';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** Part of the tab bar, so it never offers a restart during study, editing or an import. */
export function UpdateBar() {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { installation } = useServices();
  if (!useSnapshot(installation.update).isReady) return null;
  return (
    <View role="status" style={{ backgroundColor: tints.accent }}>
      <Row
        wraps
        style={[layoutStyles.centeredColumn, layoutStyles.gutter, { justifyContent: 'space-between' }]}
      >
        <Text variant="caption">{t('shell.updateReady')}</Text>
        <Button variant="plain" label={t('shell.update')} onPress={installation.applyUpdate} />
      </Row>
    </View>
  );
}
