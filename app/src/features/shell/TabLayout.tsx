import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { sizes, spacing, useTheme } from '../../ui/theme';
import { UpdateBar } from './UpdateBar';

const tabs = [
  { route: 'index', labelKey: 'home.title', icon: House },
  { route: 'translate', labelKey: 'translate.title', icon: Languages },
  { route: 'progress', labelKey: 'tabs.progress', icon: ChartColumn },
  { route: 'settings', labelKey: 'settings.title', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.panel, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <UpdateBar />
      <Row role="tablist" style={layoutStyles.centeredColumn}>
        {tabs.map(({ route, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === route;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Pressable
              key={route}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={[styles.indicator, isSelected && { backgroundColor: tints.accent }]}>
                <Icon icon={icon} color={color} />
              </View>
              {/* Like the system's tab bars, this one keeps its label size when text is enlarged. */}
              <Text
                variant="caption"
                color={color}
                isBold
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </View>
  );
}

export function TabLayout() {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.gradeButton,
    minHeight: sizes.primaryButton,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    outlineOffset: -2,
  },
  indicator: {
    borderRadius: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
  },
  label: { fontSize: 12 },
  pressed: { opacity: 0.6 },
});
