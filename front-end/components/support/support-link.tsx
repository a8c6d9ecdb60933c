import { TextButton } from '@/components/base/text-button';
import { useShowSupport } from '@/hooks/use-show-support';

export function SupportLink() {
  return <TextButton icon="heart" label="Get support" onPress={useShowSupport('link')} />;
}
