import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { ProgressBar } from '@/components/base/progress-bar';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { Palette } from '@/constants/theme';
import { useRestoreProgress } from '@/hooks/queries/use-restore-progress';
import { useRunSync } from '@/hooks/use-run-sync';
import { formatCount } from '@/lib/text/format-count';

export function RestoreStep({ onDone }: { onDone(): void }) {
  const { dayCount, fraction } = useRestoreProgress();
  const runSync = useRunSync();
  // The screen shows the failure, so the default toast is replaced.
  const restore = useMutation({ mutationFn: runSync, onError: () => undefined });

  function startRestore() {
    restore.mutate(undefined, { onSuccess: onDone });
  }
  const handleMount = useEffectEvent(startRestore);
  useEffect(() => handleMount(), []);

  return (
    <Screen header={<ScreenHeader />}>
      {restore.isError ? (
        <EmptyState
          icon="cloud-off"
          title="The connection dropped"
          message="You're signed in. The rest of your days will arrive when Morrow can be reached."
        >
          <Button label="Try again" onPress={startRestore} />
          <Button label="Continue for now" variant="secondary" onPress={onDone} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="download-cloud"
          title="Gathering your days"
          message="You're signed in. This phone and your backup are catching up with each other."
        >
          <ProgressBar accessibilityLabel="Restoring your journal" fraction={fraction} />
          <AppText variant="caption" color={Palette.muted} isCentered>
            {dayCount > 0 ? `${formatCount(dayCount, 'day')} so far` : 'Looking for your days…'}
          </AppText>
        </EmptyState>
      )}
    </Screen>
  );
}
