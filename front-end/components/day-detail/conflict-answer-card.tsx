import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Eyebrow } from '@/components/base/section';
import { TextButton } from '@/components/base/text-button';
import { Palette, Space } from '@/constants/theme';
import { QUESTIONS } from '@/content/labels';
import { showToast } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { dismissConflictAnswer, applyConflictAnswer } from '@/lib/day/conflict-answers';
import type { ConflictAnswer, DateString } from '@/types/journal';

import { RemovalSheet } from './removal-sheet';

export function ConflictAnswerCard({ date, answer }: { date: DateString; answer: ConflictAnswer }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissal = useDatabaseMutation(dismissConflictAnswer);
  const replacement = useDatabaseMutation(applyConflictAnswer, {
    onSuccess(day) {
      if (day?.conflictAnswers.some(({ field }) => field === answer.field)) {
        showToast('Swapped. The other version stays until you dismiss it.');
      }
    },
  });

  return (
    <Card tint={Palette.link} style={styles.card}>
      <Eyebrow color={Palette.link}>Also written on another device</Eyebrow>
      <AppText variant="caption" color={Palette.secondary}>
        {QUESTIONS[answer.field]}
      </AppText>
      <AppText>{answer.text}</AppText>
      <View style={styles.actions}>
        <TextButton
          label="Use this"
          icon="repeat"
          isDisabled={replacement.isPending}
          onPress={() => replacement.mutate({ date, ...answer })}
        />
        <TextButton
          label="Dismiss"
          icon="x"
          color={Palette.secondary}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <RemovalSheet
          title="Dismiss this version?"
          description="These words are removed for good. Your current answer stays as it is."
          confirmLabel="Remove it"
          isBusy={dismissal.isPending}
          onConfirm={() => dismissal.mutate({ date, ...answer })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: Space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Space.xxl },
});
