import { useNavigation } from '@react-navigation/native';

import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { Section } from '@/components/base/section';
import { QuoteCard } from '@/components/day/quote-card';
import { DayHealthCard } from '@/components/health/day-health-card';
import { useJournalDate } from '@/stores/time-store';
import type { AnswerField, Day } from '@/types/journal';

import { AnswerList } from './answer-list';
import { DayOverview } from './day-overview';
import { DayTaskList } from './day-task-list';

const MORNING_FIELDS: AnswerField[] = ['moodNote', 'planInput'];
const EVENING_FIELDS: AnswerField[] = ['eveningHappened', 'eveningCarry'];

export function DayContent({ day }: { day: Day }) {
  // Closing the day sets the evening answers, so it would overwrite text that is added earlier.
  const isAwaitingEvening =
    day.state === 'morning_done' && EVENING_FIELDS.every((field) => day[field] === '');

  return (
    <>
      <DayOverview day={day} />
      <DayHealthCard date={day.date} />
      <Section title="Morning">
        <AnswerList day={day} fields={MORNING_FIELDS} />
      </Section>
      <Section title="Three small things">
        <DayTaskList day={day} />
      </Section>
      <Section title="Evening">
        {isAwaitingEvening ? (
          <EveningLink day={day} />
        ) : (
          <AnswerList day={day} fields={EVENING_FIELDS} />
        )}
        {day.reflection !== '' && <QuoteCard title="Reflection" text={day.reflection} />}
      </Section>
    </>
  );
}

function EveningLink({ day: { date } }: { day: Day }) {
  const navigation = useNavigation();
  // After a flight west, a day that is under way can be ahead of the journal date.
  const isToday = date === useJournalDate();
  return (
    <CardList>
      <ListRow
        icon="moon"
        label="Still to come"
        description="Two questions close the day, whenever you're ready."
        onPress={isToday ? () => navigation.navigate('Evening', { date }) : undefined}
      />
    </CardList>
  );
}
