import { showToast } from '@/hooks/feedback';
import { enableReminders } from '@/lib/reminders/enable-reminders';

import { useDatabaseMutation } from './use-database-mutation';

export function useEnableReminders() {
  return useDatabaseMutation(enableReminders, {
    onSuccess(permission) {
      if (permission === 'granted') return;
      showToast('Notifications are off for Morrow. Your times are saved for when you allow them.');
    },
  });
}
