import { AppText } from '@/components/base/app-text';
import { Palette } from '@/constants/theme';
import { useMatchCount } from '@/hooks/queries/use-journal';
import { formatCount } from '@/lib/text/format-count';

export function MatchCount({ terms }: { terms: string[] }) {
  const matchCount = useMatchCount(terms);
  if (!matchCount) return null;
  return (
    <AppText variant="label" color={Palette.secondary} aria-live="polite">
      {`Found in ${formatCount(matchCount, 'day')}`}
    </AppText>
  );
}
