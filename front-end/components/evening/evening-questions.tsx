import { Fragment } from 'react';

import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { Composer } from '@/components/conversation/composer';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { AnswerBubble, Question } from '@/components/conversation/messages';
import type { EveningConversation } from '@/hooks/use-evening-conversation';
import type { Day } from '@/types/journal';

import { TaskReview } from './task-review';

interface EveningQuestionsProps {
  conversation: EveningConversation;
  /** Null if another device deleted the day. */
  day: Day | null;
}

const VISIBLE_FIELDS = {
  eveningHappened: ['eveningHappened'],
  eveningCarry: ['eveningHappened', 'eveningCarry'],
  review: ['eveningHappened', 'eveningCarry'],
} as const;

const PLACEHOLDERS = {
  eveningHappened: 'The plain version is fine',
  eveningCarry: 'One line is plenty',
};

export function EveningQuestions({ conversation, day }: EveningQuestionsProps) {
  const { form, step, phase } = conversation;
  const isClosedElsewhere = day?.state === 'closed' && phase === 'writing';

  return (
    <ConversationScreen
      title="Evening"
      step={step === 'eveningHappened' ? 1 : 2}
      phase="dusk"
      footer={
        step === 'review' ? (
          <Button
            label={isClosedElsewhere ? 'Add my words to the day' : 'Close day'}
            icon="moon"
            isDoubleTapGuarded
            isDisabled={day === null}
            isBusy={phase === 'saving'}
            onPress={conversation.submitAnswers}
          />
        ) : (
          // The key gives each question its own input.
          <Composer
            key={step}
            control={form.control}
            name={step}
            placeholder={PLACEHOLDERS[step]}
            autoFocus={!conversation.isFlagged}
            onSend={conversation.sendAnswer}
          />
        )
      }
    >
      {VISIBLE_FIELDS[step].map((field) => (
        <Fragment key={field}>
          <Question field={field} isActive={field === step} />
          {field !== step && (
            <AnswerBubble
              text={form.getValues(field)}
              onEdit={() => form.setValue('step', field)}
            />
          )}
        </Fragment>
      ))}
      {step === 'review' && day && <TaskReview day={day} />}
      {isClosedElsewhere && (
        <Notice
          icon="smartphone"
          message="This day was closed on another phone. You can still add your words to it."
        />
      )}
      {day === null && (
        <Notice
          icon="smartphone"
          message="This day was deleted on another phone. Your words are still here, if you want to copy them."
        />
      )}
    </ConversationScreen>
  );
}
