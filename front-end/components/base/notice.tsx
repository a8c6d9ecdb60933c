import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Palette, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';

/** An inline message about a problem or a changed situation. Screen readers announce it. */
export function Notice({ icon = 'info', message }: { icon?: IconName; message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Card tint={Palette.sun} style={styles.notice}>
      <Icon name={icon} size={18} color={Palette.sun} />
      <AppText variant="small" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  message: { flex: 1 },
});
