import { PremiumGate } from '@/components/premium/premium-gate';
import { RecapDetail } from '@/components/recaps/recap-detail';
import type { ScreenProps } from '@/types/navigation';

export function RecapDetailScreen({ route }: ScreenProps<'RecapDetail'>) {
  return (
    <PremiumGate>
      <RecapDetail period={route.params} />
    </PremiumGate>
  );
}
