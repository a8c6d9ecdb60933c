import { StyleSheet, View } from 'react-native';

import { applyOpacity, Palette, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description: string;
}

export function IconTile({ icon, size = 44 }: { icon: IconName; size?: number }) {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={size * 0.45} color={Palette.sun} />
    </View>
  );
}

/** An icon tile beside a title and one sentence. */
export function FeatureRow({ icon, title, description }: FeatureRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" color={Palette.secondary}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(Palette.sun, 0.13),
  },
  row: { flexDirection: 'row', gap: 14, marginVertical: Space.xs / 2 },
  texts: { flex: 1 },
});
