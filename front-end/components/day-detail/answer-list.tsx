import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { CardList } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { Palette, Space } from '@/constants/theme';
import { QUESTIONS } from '@/content/labels';
import type { AnswerField, Day } from '@/types/journal';

import { ConflictAnswerCard } from './conflict-answer-card';

/** The answers to `fields`, each of which opens its editor, and then their conflict answers. */
export function AnswerList({ day, fields }: { day: Day; fields: AnswerField[] }) {
  const navigation = useNavigation();
  const conflictAnswers = day.conflictAnswers.filter(({ field }) => fields.includes(field));

  return (
    <>
      <CardList>
        {fields.map((field) => (
          <AnswerRow
            key={field}
            question={QUESTIONS[field]}
            answer={day[field]}
            onPress={() => navigation.navigate('EditAnswer', { date: day.date, field })}
          />
        ))}
      </CardList>
      {conflictAnswers.map((answer) => (
        <ConflictAnswerCard
          key={`${answer.field} ${answer.text}`}
          date={day.date}
          answer={answer}
        />
      ))}
    </>
  );
}

function AnswerRow({
  question,
  answer,
  onPress,
}: {
  question: string;
  answer: string;
  onPress(): void;
}) {
  const text = answer || 'Add a few words';
  return (
    <Touchable
      aria-label={`${question} ${text}`}
      accessibilityHint="Edits this answer"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.questionLine}>
        <AppText variant="caption" color={Palette.muted} style={styles.question}>
          {question}
        </AppText>
        <Icon name={answer ? 'edit-2' : 'plus'} size={15} color={Palette.link} />
      </View>
      <AppText color={answer ? Palette.primary : Palette.link}>{text}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: Space.xs, paddingVertical: Space.md },
  questionLine: { flexDirection: 'row', gap: Space.sm },
  question: { flex: 1 },
});
