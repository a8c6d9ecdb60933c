import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Palette } from '@/constants/theme';
import { useMatchCount } from '@/hooks/queries/use-journal';
import { formatCount } from '@/lib/text/format-count';

export function MatchCount({ terms }: { terms: string[] }) {
  const matchCount = useMatchCount(terms);
  const message = matchCount ? `Found in ${formatCount(matchCount, 'day')}` : null;

  // VoiceOver ignores `aria-live`, and the focus stays in the search field.
  useEffect(() => {
    if (matchCount === undefined) return;
    AccessibilityInfo.announceForAccessibility(message ?? 'No days found');
  }, [matchCount, message]);

  if (message === null) return null;
  return (
    <AppText variant="label" color={Palette.secondary}>
      {message}
    </AppText>
  );
}
