import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

export const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', icon: House },
  { name: 'search', icon: Search },
  { name: 'map', icon: MapIcon },
  { name: 'book', icon: CalendarCheck },
  { name: 'saved', icon: Heart },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const focusedName = state.routes[state.index]?.name;

  function handlePress(name: string): void {
    // The focused tab scrolls to its top on this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== focusedName) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isFocused = name === focusedName;
        const color = isFocused ? colors.primary : colors.onSurfaceVariant;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isFocused}
            style={styles.tab}
            onPress={() => handlePress(name)}
          >
            <Icon source={icon} size={23} color={color} />
            <AppText
              variant="smallLabel"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {t(`tabs.${name}`)}
            </AppText>
            <View style={styles.underline}>
              {isFocused && <Gradient name="tabUnderline" direction="across" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: TAB_BAR_HEIGHT, alignItems: 'center', gap: 1, paddingTop: SPACING.sm },
  underline: { width: 28, height: 3, borderRadius: 2, overflow: 'hidden' },
});
