import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon, type IconName } from '@/components/base/icon';
import { applyOpacity, AreaColors, Radii, Space } from '@/constants/theme';
import type { Area } from '@/types/journal';

export const AREA_ICONS: Record<Area, IconName> = {
  Body: 'activity',
  Mind: 'wind',
  Work: 'briefcase',
  Home: 'home',
  People: 'users',
  Money: 'credit-card',
  Creativity: 'feather',
  Rest: 'moon',
};

export function AreaPill({ area }: { area: Area }) {
  const color = AreaColors[area];
  const tint = {
    backgroundColor: applyOpacity(color, 0.13),
    borderColor: applyOpacity(color, 0.4),
  };
  return (
    <View style={[styles.pill, tint]}>
      <Icon name={AREA_ICONS[area]} size={12} color={color} />
      <AppText variant="tag" color={color}>
        {area}
      </AppText>
    </View>
  );
}

export function AreaPills({ areas }: { areas: Area[] }) {
  return (
    <View style={styles.row}>
      {areas.map((area) => (
        <AreaPill key={area} area={area} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 3,
    paddingHorizontal: Space.sm,
    borderRadius: Radii.pill,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
