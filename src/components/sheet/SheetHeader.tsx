import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../../config/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Shrinks the title and drops the subtitle, to leave room for the controls. */
  isCompact?: boolean;
  /** Controls between the title and the close button. */
  children?: ReactNode;
  /** Adds a "Close" button. Omit it only when the screen offers another way to close the sheet. */
  onClose?: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  isCompact,
  children,
  onClose,
}: SheetHeaderProps): ReactElement {
  const isLargeText = useLargeText();
  return (
    <View style={styles.header}>
      <View style={[styles.titles, isLargeText && styles.wideTitles]}>
        <AppText
          role="heading"
          variant={isCompact || isLargeText ? 'subheading' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle && !isCompact && (
          <AppText variant="caption" colour={colours.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.controls}>
        {children}
        {onClose && <IconButton icon={faXmark} label="Close" onPress={onClose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  titles: { flexGrow: 1, flexBasis: 100, paddingLeft: 4 },
  wideTitles: { flexBasis: '75%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
