import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Touchable } from '@/components/base/touchable';
import { AreaPills } from '@/components/day/area-pill';
import { MoodFace } from '@/components/day/mood-face';
import { Palette, Space } from '@/constants/theme';
import { describeDay, formatDayOfMonth } from '@/lib/calendar/calendar-labels';
import type { JournalEntry } from '@/lib/journal/journal-entries';
import { useJournalDate } from '@/stores/time-store';

import { MarkedText } from './marked-text';

/** Memoized, because the list renders again on each keystroke and each new page. */
export const JournalEntryCard = memo(function JournalEntryCard({ entry }: { entry: JournalEntry }) {
  const navigation = useNavigation();
  const journalDate = useJournalDate();
  const { date, mood, areasToday, dayLine, snippets, preview, terms } = entry;
  // Only the preview has a line limit, which could hide the match of a snippet.
  const hasSnippets = snippets.length > 0;
  const excerpts = hasSnippets || !preview ? snippets : [preview];

  return (
    <Touchable
      aria-label={`${describeDay(date, entry)}. ${[dayLine, ...excerpts].join(' ')}`}
      onPress={() => navigation.navigate('DayDetail', { date })}
    >
      <Card style={styles.card}>
        <MoodFace mood={mood} />
        <View style={styles.texts}>
          <AppText variant="caption" color={Palette.muted}>
            {formatDayOfMonth(date, journalDate)}
          </AppText>
          <MarkedText variant="strong" text={dayLine} terms={terms} />
          {excerpts.map((excerpt) => (
            <MarkedText
              key={excerpt}
              variant="small"
              color={Palette.secondary}
              numberOfLines={hasSnippets ? undefined : 2}
              text={excerpt}
              terms={terms}
            />
          ))}
          <View style={styles.areas}>
            <AreaPills areas={areasToday} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: Space.md },
  texts: { flex: 1, gap: 3 },
  areas: { marginTop: 5 },
});
