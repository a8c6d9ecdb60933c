import { useQuery } from '@tanstack/react-query';

import { buildDatabaseKey } from '@/hooks/query-keys';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useServices } from '@/hooks/use-services';

import { useSettings } from './use-settings';

/** Combines the app's switch with the system permission, which can change outside the app. */
export function useReminderStatus() {
  const { reminders } = useServices();
  const { remindersEnabled } = useSettings().device;
  const { data: permission = 'granted', refetch } = useQuery({
    // A database key, because each permission request ends in a settings write.
    queryKey: buildDatabaseKey('reminder-permission'),
    queryFn: () => reminders.getPermission(),
    staleTime: 0,
    throwOnError: false,
  });
  useForegroundEffect(() => void refetch());

  return {
    isActive: remindersEnabled && permission === 'granted',
    isBlocked: permission === 'blocked',
  };
}
