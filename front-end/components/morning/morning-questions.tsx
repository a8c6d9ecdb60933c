import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { Composer } from '@/components/conversation/composer';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { AnswerBubble, GreetingBubble, Question } from '@/components/conversation/messages';
import { SupportLink } from '@/components/support/support-link';
import { Palette } from '@/constants/theme';
import { useMorningContext } from '@/hooks/queries/use-today-overview';
import type { MorningConversation } from '@/hooks/use-morning-conversation';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatLongDate } from '@/lib/day/dates';
import { buildMorningGreeting, getSkyPhase } from '@/lib/day/greeting';
import { DAY_START_TIME, isMorningHour } from '@/lib/day/journal-date';
import { useJournalTime } from '@/stores/time-store';

import { MoodPicker } from './mood-picker';
import { SuggestionChips } from './suggestion-chips';
import { TodayAreas } from './today-areas';

interface MorningQuestionsProps {
  conversation: MorningConversation;
  isPlannedElsewhere: boolean;
}

const PLACEHOLDERS = { moodNote: 'Add a few words, if you like', planInput: 'Big or small' };

export function MorningQuestions({ conversation, isPlannedElsewhere }: MorningQuestionsProps) {
  const { form, step, mood } = conversation;
  const { journalDate, hour } = useJournalTime();
  const { formatTime } = useTimeFormat();
  const isPastMidnight = !isMorningHour(hour);

  return (
    <ConversationScreen
      title="Morning"
      step={step === 'moodNote' ? 1 : 2}
      phase={getSkyPhase(hour)}
      footer={
        // The key gives each question its own input.
        <Composer
          key={step}
          control={form.control}
          name={step}
          placeholder={mood === null ? 'Pick a face, then add words' : PLACEHOLDERS[step]}
          autoFocus={step === 'planInput' && !conversation.safetyFlag}
          canSend={mood !== null && !isPastMidnight && !isPlannedElsewhere}
          onSend={conversation.sendAnswer}
        />
      }
    >
      {step === 'moodNote' ? (
        <MoodQuestion conversation={conversation} />
      ) : (
        <PlanQuestion conversation={conversation} />
      )}
      {isPlannedElsewhere && (
        <>
          <Notice
            icon="smartphone"
            message="Today was planned on another phone. Your words are still here."
          />
          <Button
            label="Add my words to today"
            variant="secondary"
            onPress={() => conversation.addTextToDay(journalDate)}
          />
        </>
      )}
      {isPastMidnight && !isPlannedElsewhere && (
        <Notice
          icon="moon"
          message={`It's past midnight. A new day opens at ${formatTime(DAY_START_TIME)}, and your words will be waiting.`}
        />
      )}
    </ConversationScreen>
  );
}

function MoodQuestion({
  conversation: { form, mood, safetyFlag },
}: {
  conversation: MorningConversation;
}) {
  const { journalDate, hour } = useJournalTime();
  const context = useMorningContext();

  return (
    <>
      <AppText variant="caption" color={Palette.muted} isCentered>
        {formatLongDate(journalDate)}
      </AppText>
      {context && !safetyFlag && (
        <GreetingBubble>{buildMorningGreeting(context, journalDate, hour)}</GreetingBubble>
      )}
      <Question field="moodNote" isActive />
      <MoodPicker value={mood} onChange={(pickedMood) => form.setValue('mood', pickedMood)} />
      {mood === 1 && <SupportLink />}
      <SuggestionChips form={form} />
    </>
  );
}

function PlanQuestion({
  conversation: { form, mood, areasToday },
}: {
  conversation: MorningConversation;
}) {
  return (
    <>
      <Question field="moodNote" isActive={false} />
      <AnswerBubble
        mood={mood}
        text={form.getValues('moodNote')}
        onEdit={() => form.setValue('step', 'moodNote')}
      />
      <Question field="planInput" isActive />
      <TodayAreas areas={areasToday} onChange={(areas) => form.setValue('areasToday', areas)} />
    </>
  );
}
