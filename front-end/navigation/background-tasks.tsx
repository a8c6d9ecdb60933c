import { useSettings } from '@/hooks/queries/use-settings';
import { useEntitlementRefresh } from '@/hooks/use-entitlement';
import { useExpiredDrafts } from '@/hooks/use-expired-drafts';
import { useRecapGeneration } from '@/hooks/use-recap-generation';
import { useReminderScheduling } from '@/hooks/use-reminder-scheduling';
import { useSync } from '@/hooks/use-sync';

import { useConversationLinks } from './use-conversation-links';

/** Work that belongs to no screen. It mounts once navigation is ready. */
export function BackgroundTasks() {
  useSync();
  useReminderScheduling();
  return useSettings().device.isOnboarded ? <JournalTasks /> : null;
}

function JournalTasks() {
  useExpiredDrafts();
  useEntitlementRefresh();
  useRecapGeneration();
  useConversationLinks();
  return null;
}
