import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Palette, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SwitchIndicator } from './switch-indicator';
import { Touchable } from './touchable';

interface RowContentProps {
  label: string;
  icon?: IconName;
  iconColor?: string;
  description?: string;
}

interface ListRowProps extends RowContentProps {
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  accessory?: ReactNode;
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row of a `CardList`. */
export function ListRow({
  label,
  icon,
  iconColor = Palette.link,
  description,
  value,
  onPress,
  accessory,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant={description ? 'strong' : 'body'}>{label}</AppText>
          {value !== undefined && (
            <AppText variant="caption" color={Palette.muted}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="small" color={Palette.secondary}>
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={18} color={Palette.muted} />
    </Touchable>
  );
}

/** The whole row is the switch, which gives it a full-width touch target. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...contentProps} accessory={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingVertical: Space.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Space.sm,
  },
});
