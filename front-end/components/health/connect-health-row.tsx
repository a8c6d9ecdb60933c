import { ListRow } from '@/components/base/list-row';
import { TextButton } from '@/components/base/text-button';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { setHealthEnabled } from '@/lib/health/health-access';

import { HEALTH_APP_NAME } from './health-labels';

/** Requests permission on a device that received `healthEnabled` by sync. */
export function ConnectHealthRow() {
  const { mutate: saveHealthEnabled, isPending } = useDatabaseMutation(setHealthEnabled);
  return (
    <ListRow
      icon="link"
      label={HEALTH_APP_NAME}
      description="Not connected on this phone yet"
      accessory={
        <TextButton
          label="Connect"
          isDisabled={isPending}
          onPress={() => saveHealthEnabled(true)}
        />
      }
    />
  );
}
