import { ActionRow } from '@/components/base/action-row';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { setHealthEnabled } from '@/lib/health/health-access';

import { HEALTH_APP_NAME } from './health-labels';

/** Requests permission on a device that received `healthEnabled` by sync. */
export function ConnectHealthRow() {
  const { mutate: saveHealthEnabled, isPending } = useDatabaseMutation(setHealthEnabled);
  return (
    <ActionRow
      icon="link"
      title={HEALTH_APP_NAME}
      status="Not connected yet"
      actionLabel="Connect"
      isDisabled={isPending}
      onAction={() => saveHealthEnabled(true)}
    />
  );
}
