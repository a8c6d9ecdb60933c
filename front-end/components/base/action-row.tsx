import { StyleSheet, View } from 'react-native';

import { Palette, Space } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { TextButton } from './text-button';

interface ActionRowProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  status: string;
  actionLabel: string;
  onAction(): void;
  isDisabled?: boolean;
}

/** A `CardList` row with a status and a text button. With large text, the button goes below. */
export function ActionRow({
  icon,
  iconColor = Palette.link,
  title,
  status,
  actionLabel,
  onAction,
  isDisabled,
}: ActionRowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={iconColor} />
      <View style={hasLargeText ? styles.stacked : styles.inline}>
        <View accessible style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color={Palette.muted}>
            {status}
          </AppText>
        </View>
        <TextButton label={actionLabel} isDisabled={isDisabled} onPress={onAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md, paddingVertical: Space.md },
  inline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Space.sm,
  },
  stacked: { flex: 1, alignItems: 'flex-start' },
  texts: { flexShrink: 1 },
});
