import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { FadeUp } from '@/components/base/fade-up';
import { LogoMark } from '@/components/base/logo';
import { Touchable } from '@/components/base/touchable';
import { MoodFace } from '@/components/day/mood-face';
import { Palette, Radii, Sizes, Space } from '@/constants/theme';
import { MOOD_LABELS, QUESTIONS } from '@/content/labels';
import type { AnswerField, Mood } from '@/types/journal';

interface AnswerBubbleProps {
  text: string;
  mood?: Mood | null;
  /** Makes the bubble a button that reopens its question. */
  onEdit?(): void;
}

const GREETING_LINE_COUNT = 4;

export function GreetingBubble({ children }: PropsWithChildren) {
  return (
    <FadeUp style={styles.greeting}>
      <Card style={styles.greetingCard}>
        <AppText color={Palette.secondary} numberOfLines={GREETING_LINE_COUNT}>
          {children}
        </AppText>
      </Card>
    </FadeUp>
  );
}

export function Question({ field, isActive }: { field: AnswerField; isActive: boolean }) {
  return (
    <FadeUp style={styles.question}>
      <LogoMark />
      <AppText
        variant={isActive ? 'title' : 'heading'}
        role="heading"
        color={isActive ? Palette.primary : Palette.secondary}
        style={styles.questionText}
      >
        {QUESTIONS[field]}
      </AppText>
    </FadeUp>
  );
}

export function AnswerBubble({ text, mood, onEdit }: AnswerBubbleProps) {
  const answer = text.trim();
  const isSkipped = answer === '' && !mood;
  const content = (
    <>
      {mood && (
        <View style={styles.mood}>
          <MoodFace mood={mood} size={20} />
          <AppText variant="label">{MOOD_LABELS[mood]}</AppText>
        </View>
      )}
      {answer !== '' && <AppText selectable={!onEdit}>{answer}</AppText>}
      {isSkipped && (
        <AppText variant="label" color={Palette.secondary}>
          Skipped
        </AppText>
      )}
    </>
  );
  const bubbleStyle = [styles.bubble, isSkipped && styles.skipped];

  return (
    <FadeUp style={styles.answer}>
      {onEdit ? (
        <Touchable accessibilityHint="Edits this answer" onPress={onEdit} style={bubbleStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={bubbleStyle}>{content}</View>
      )}
    </FadeUp>
  );
}

const styles = StyleSheet.create({
  greeting: { alignSelf: 'flex-start', maxWidth: '88%' },
  greetingCard: { paddingVertical: 10, paddingHorizontal: 14 },
  question: { flexDirection: 'row', gap: 10, marginTop: Space.xs },
  questionText: { flex: 1 },
  answer: { alignSelf: 'flex-end', maxWidth: '85%' },
  bubble: {
    minHeight: Sizes.touchTarget,
    justifyContent: 'center',
    gap: Space.xs,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: Radii.card + 2,
    borderBottomRightRadius: Space.xs,
    backgroundColor: Palette.answerBubble,
  },
  skipped: { backgroundColor: Palette.control },
  mood: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
});
