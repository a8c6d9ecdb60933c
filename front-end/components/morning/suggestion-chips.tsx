import type { UseFormReturn } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/base/chip';
import { TextLimits } from '@/constants/limits';
import { Sizes, Space } from '@/constants/theme';
import { MOOD_SUGGESTIONS } from '@/content/labels';
import { appendWord } from '@/lib/text/append-word';
import type { MorningDraft } from '@/types/device';

export function SuggestionChips({ form }: { form: UseFormReturn<MorningDraft> }) {
  function addWord(word: string) {
    form.setValue('moodNote', appendWord(form.getValues('moodNote'), word, TextLimits.moodNote));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {MOOD_SUGGESTIONS.map((word) => (
        <Chip key={word} label={word} onPress={() => addWord(word)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -Sizes.screenMargin, marginBottom: -Space.xs },
  chips: { gap: Space.sm, paddingHorizontal: Sizes.screenMargin },
});
