import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { SupportOrigin } from '@/types/navigation';

export function useShowSupport(origin: SupportOrigin): () => void {
  const navigation = useNavigation();
  return () => {
    Keyboard.dismiss();
    navigation.navigate('Support', { origin });
  };
}
