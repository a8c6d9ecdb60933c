import { ModelConsent } from '@/components/morning/model-consent';
import type { ScreenProps } from '@/types/navigation';

export function ModelConsentScreen({ navigation }: ScreenProps<'ModelConsent'>) {
  return <ModelConsent onSaved={() => navigation.goBack()} />;
}
