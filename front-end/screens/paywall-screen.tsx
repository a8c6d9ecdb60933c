import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Paywall } from '@/components/premium/paywall';
import { useEntitlement } from '@/hooks/use-entitlement';
import type { ScreenProps } from '@/types/navigation';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const isPremium = useEntitlement().premium;
  useFocusEffect(
    useCallback(() => {
      if (isPremium) navigation.goBack();
    }, [isPremium, navigation]),
  );
  return <Paywall />;
}
