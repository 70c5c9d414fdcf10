import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colours, COMPACT_FONT_SCALE, radii, shadows, sizes } from '../config/theme';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { useStoreSelector } from '../store/hooks';

const TABS = [
  { name: 'Live', icon: faCamera },
  { name: 'Plans', icon: faLayerGroup },
  { name: 'Learn', icon: faBookOpen },
  { name: 'Settings', icon: faGear },
] as const;

export type TabName = (typeof TABS)[number]['name'];

interface TabBarProps {
  routeName: string;
  onSelect: (name: TabName) => void;
}

/** The floating capsule. It is hidden under a sheet and on routes that are not tabs. */
export function TabBar({ routeName, onSelect }: TabBarProps): ReactElement | null {
  const bottom = useTabBarInset() - sizes.tabBar;
  const isSheetOpen = useStoreSelector(state => state.shell.isSheetOpen);
  if (isSheetOpen || !TABS.some(tab => tab.name === routeName)) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = name === routeName;
        const colour = isSelected ? colours.text : colours.textSecondary;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={isSelected ? undefined : () => onSelect(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon icon={icon} size={22} colour={colour} />
            <AppText
              variant="captionStrong"
              colour={colour}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colours.raised,
    boxShadow: shadows.floating,
  },
  tab: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.round,
  },
  selectedTab: { backgroundColor: colours.divider },
});
