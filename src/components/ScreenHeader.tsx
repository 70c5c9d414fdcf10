import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Given for a pushed screen, which gets a back button and a smaller title than a tab. */
  onBack?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The title row of a screen, clear of the status bar. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + (onBack ? 12 : 20) }]}>
      {onBack && <IconButton icon={faChevronLeft} label="Back" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.tabTitles]}>
        <AppText role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && <AppText colour={colours.textSecondary}>{subtitle}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: 12,
  },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '80%' },
  tabTitles: { maxWidth: '100%', paddingHorizontal: 4 },
});
