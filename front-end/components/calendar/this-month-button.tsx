import { IconButton } from '@/components/base/icon-button';
import { TextButton } from '@/components/base/text-button';
import { useHasLargeText } from '@/hooks/use-has-large-text';

const LABEL = 'This month';

/** With large text it is an icon, because the label would leave no room for the header's title. */
export function ThisMonthButton({ onPress }: { onPress(): void }) {
  return useHasLargeText() ? (
    <IconButton icon="chevrons-right" accessibilityLabel={LABEL} onPress={onPress} />
  ) : (
    <TextButton label={LABEL} onPress={onPress} />
  );
}
