import { Share, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { ScreenFrame, useContentStyle } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { Sheet } from '@/components/base/sheet';
import { TextButton } from '@/components/base/text-button';
import { AnswerField } from '@/components/day/answer-field';
import { Space } from '@/constants/theme';
import { QUESTIONS } from '@/content/labels';
import { showToast } from '@/hooks/feedback';
import { useDay } from '@/hooks/queries/use-day';
import { useAnswerEditor, type EditedAnswer } from '@/hooks/use-answer-editor';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { formatDayTitle } from '@/lib/calendar/calendar-labels';
import { useJournalDate } from '@/stores/time-store';
import type { ScreenProps } from '@/types/navigation';

export function EditAnswerScreen({ route }: ScreenProps<'EditAnswer'>) {
  const { date, field } = route.params;
  const day = useDay(date);
  if (day === undefined) return <ScreenFrame />;
  return (
    <AnswerEditor
      key={`${date} ${field}`}
      date={date}
      field={field}
      storedText={day && day[field]}
    />
  );
}

function shareText(message: string) {
  Share.share({ message }).catch(() => showToast('Select the text to copy it instead.'));
}

function AnswerEditor(answer: EditedAnswer) {
  const { control, text, exitGuard, isSaving, saveAnswer } = useAnswerEditor(answer);
  const title = formatDayTitle(answer.date, useJournalDate());
  const isCompact = useIsCompactLayout();
  const isDayDeleted = answer.storedText === null;
  const contentStyle = useContentStyle();

  // In a compact layout, a footer above the keyboard would leave the field two lines.
  const headerAction = isCompact && !isDayDeleted && (
    <TextButton label="Save" isDisabled={isSaving} onPress={saveAnswer} />
  );
  const footer = isDayDeleted ? (
    <Button
      label="Copy or share the text"
      icon="share"
      variant="secondary"
      isDisabled={text === ''}
      onPress={() => shareText(text)}
    />
  ) : (
    !isCompact && <Button label="Save" isBusy={isSaving} onPress={saveAnswer} />
  );

  // The field fills the space above the keyboard and scrolls itself, which keeps the caret visible.
  return (
    <ScreenFrame footer={footer}>
      <ScreenHeader title={title} exit="close" accessory={headerAction} />
      <View style={[contentStyle, styles.fill, footer && styles.contentAboveFooter]}>
        {isDayDeleted ? (
          <Notice message="This day was deleted on another device, so these words can't be saved here." />
        ) : (
          <AppText
            variant={isCompact ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.3}
          >
            {QUESTIONS[answer.field]}
          </AppText>
        )}
        <AnswerField
          control={control}
          name={answer.field}
          autoFocus
          placeholder="In your own words"
          containerStyle={styles.fill}
          style={styles.fill}
        />
      </View>
      {exitGuard.isExitPending && (
        <Sheet
          title="Leave without saving?"
          description="What you just wrote won't be kept."
          onClose={exitGuard.cancelExit}
        >
          <Button label="Keep editing" onPress={exitGuard.cancelExit} />
          <Button label="Discard changes" variant="secondary" onPress={exitGuard.confirmExit} />
        </Sheet>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  contentAboveFooter: { paddingBottom: Space.xs },
});
