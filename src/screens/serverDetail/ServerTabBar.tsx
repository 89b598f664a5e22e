import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingBar, FloatingBarItem } from '../../components/FloatingBar';
import { ActivityIcon, ChartLineIcon, KeyRoundIcon, ServerCogIcon } from '../../design/icons';
import { useAppStore } from '../../hooks/useAppState';
import type { ServerTabRoutes } from '../../navigation/routes';

const TABS = [
  { name: 'Keys', icon: KeyRoundIcon, labelKey: 'keysTab' },
  { name: 'Activity', icon: ActivityIcon, labelKey: 'activityTab' },
  { name: 'Statistics', icon: ChartLineIcon, labelKey: 'statisticsTab' },
  { name: 'ServerSettings', icon: ServerCogIcon, labelKey: 'settingsTab' },
] as const;

const HIDDEN_STYLE = { display: 'none' } as const;

/** Hides the tab bar for the calling tab. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (isHidden) {
      navigation.setOptions({ tabBarStyle: HIDDEN_STYLE });
      return () => navigation.setOptions({ tabBarStyle: undefined });
    }
  }, [navigation, isHidden]);
}

export function ServerTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { platform } = useAppStore();
  const route = state.routes[state.index];
  if (route === undefined || descriptors[route.key]?.options.tabBarStyle === HIDDEN_STYLE) {
    return null;
  }

  function selectTab(name: keyof ServerTabRoutes) {
    platform.triggerHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <FloatingBar role="tablist">
      {TABS.map(({ name, icon, labelKey }) => (
        <FloatingBarItem
          key={name}
          role="tab"
          aria-label={t(`serverDetail.${name === 'ServerSettings' ? 'settingsTabFull' : labelKey}`)}
          aria-selected={name === route.name}
          icon={icon}
          label={t(`serverDetail.${labelKey}`)}
          color={name === route.name ? 'accent' : 'textTertiary'}
          onPress={() => selectTab(name)}
        />
      ))}
    </FloatingBar>
  );
}
