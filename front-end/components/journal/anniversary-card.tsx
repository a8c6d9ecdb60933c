import { useNavigation } from '@react-navigation/native';

import { Touchable } from '@/components/base/touchable';
import { QuoteCard } from '@/components/day/quote-card';
import type { Anniversary } from '@/lib/journal/on-this-day';

export function AnniversaryCard({ anniversary }: { anniversary: Anniversary }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('DayDetail', { date: anniversary.date })}>
      <QuoteCard title={anniversary.title} text={anniversary.text} numberOfLines={3} />
    </Touchable>
  );
}
