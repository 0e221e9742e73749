import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Calendar: CalendarDays,
  Log: NotebookPen,
  Stats: ChartColumn,
  More: Ellipsis,
};

/** iOS has no tab role. VoiceOver announces the buttons of a tab bar as tabs. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessibilityRole={ROLES.bar}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const isEmphasized = name === 'Log';
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role={ROLES.tab}
            aria-label={label}
            aria-selected={isSelected}
            // Five labels cannot grow with the font size, so a long press enlarges one instead.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isEmphasized && styles.emphasizedIcon]}>
              <Icon source={TAB_ICONS[name]} color={isEmphasized ? 'onPrimary' : color} size={22} />
            </View>
            <Text
              variant={isSelected ? 'smallBold' : 'small'}
              color={color}
              allowFontScaling={false}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  icon: { width: 44, height: 32, alignItems: 'center', justifyContent: 'center' },
  emphasizedIcon: { borderRadius: RADIUS.button, backgroundColor: colors.primary },
}));
