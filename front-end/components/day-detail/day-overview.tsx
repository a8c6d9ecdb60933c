import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { AreaPills } from '@/components/day/area-pill';
import { HeadlineText } from '@/components/day/headline-text';
import { MoodFace } from '@/components/day/mood-face';
import { Space } from '@/constants/theme';
import { DAY_STATE_LABELS, MOOD_LABELS } from '@/content/labels';
import type { Day } from '@/types/journal';

export function DayOverview({ day }: { day: Day }) {
  return (
    <>
      <View style={styles.row}>
        <MoodFace mood={day.mood} size={48} />
        <View style={styles.details}>
          <AppText variant="label">
            {`${MOOD_LABELS[day.mood]} · ${DAY_STATE_LABELS[day.state]}`}
          </AppText>
          <AreaPills areas={day.areasToday} />
        </View>
      </View>
      <HeadlineText text={day.dayLine} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  details: { flex: 1, gap: Space.xs },
});
