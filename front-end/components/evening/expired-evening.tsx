import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { AnswerBubble, Question } from '@/components/conversation/messages';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatWeekday } from '@/lib/day/dates';
import { DAY_START_TIME } from '@/lib/day/journal-date';
import type { EveningDraft } from '@/types/device';

const EVENING_FIELDS = ['eveningHappened', 'eveningCarry'] as const;

/** An evening that was still open at 04:00. `useExpiredDrafts` has saved its text. */
export function ExpiredEvening({ draft }: { draft: EveningDraft }) {
  const navigation = useNavigation();
  const { formatTime } = useTimeFormat();
  const weekday = formatWeekday(draft.date);
  const answeredFields = EVENING_FIELDS.filter((field) => draft[field].trim() !== '');
  const outcomeText =
    answeredFields.length > 0 ? 'Your words are saved with it.' : 'You can still add to it.';

  return (
    <ConversationScreen
      title="Evening"
      step={2}
      phase="dawn"
      footer={
        <>
          <Button label="Go to Today" isDoubleTapGuarded onPress={() => navigation.goBack()} />
          <Button
            label={`Add to ${weekday}`}
            variant="secondary"
            isDoubleTapGuarded
            onPress={() => navigation.navigate('DayDetail', { date: draft.date })}
          />
        </>
      }
    >
      {answeredFields.map((field) => (
        <Fragment key={field}>
          <Question field={field} isActive={false} />
          <AnswerBubble text={draft[field]} />
        </Fragment>
      ))}
      <Notice
        icon="sunrise"
        message={`It's past ${formatTime(DAY_START_TIME)}, so ${weekday} ended by itself. ${outcomeText}`}
      />
    </ConversationScreen>
  );
}
