import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { shadows, spacing, type Colors } from '@/constants/theme';
import { useColors, useStyles } from '@/hooks/useTheme';

import type { TabName } from './navigationStore';

const TAB_ICONS = {
  Measure: 'scan-circle',
  Map: 'map',
  History: 'time',
  Account: 'person',
} as const;

/** Unlike the navigator's default bar, this one grows with the system's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={isSelected ? colors.action : colors.textSecondary}
            />
            <Text variant="captionStrong" color={isSelected ? 'action' : 'secondary'}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', backgroundColor: colors.card, ...shadows.bottomBar },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  });
