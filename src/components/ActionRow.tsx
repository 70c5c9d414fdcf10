import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, sizes } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  /** A `navigation` row opens another screen. */
  variant?: 'plain' | 'navigation' | 'danger';
}

/** A button in a `RowGroup`. */
export function ActionRow({
  icon,
  label,
  onPress,
  variant = 'plain',
}: ActionRowProps): ReactElement {
  const colour = variant === 'danger' ? colours.danger : colours.text;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon icon={icon} size={20} colour={colour} />
      <AppText variant="subheading" colour={colour} style={styles.label}>
        {label}
      </AppText>
      {variant === 'navigation' && (
        <Icon icon={faChevronRight} size={14} colour={colours.textSecondary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.largeButton,
    paddingVertical: 8,
  },
  label: { flex: 1 },
});
