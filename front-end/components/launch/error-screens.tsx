import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { HeaderBar } from '@/components/base/screen-header';
import { Wordmark } from '@/components/base/logo';
import { Screen } from '@/components/base/screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  return (
    <Screen
      header={
        <HeaderBar>
          <Wordmark />
        </HeaderBar>
      }
      footer={<Button label="Try again" onPress={() => onRetry()} />}
    >
      <EmptyState icon="cloud" title={title} message={message} />
    </Screen>
  );
}

export function DatabaseErrorScreen({ onRetry }: { onRetry(): void }) {
  return (
    <ErrorScreen
      title="Your journal didn't open"
      message="Nothing has been changed or overwritten. Check that this phone has free space and the latest Morrow, then try again."
      onRetry={onRetry}
    />
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ErrorScreen
      title="Morrow lost its place"
      message="Something went wrong on this screen. Your days and drafts are safe."
      onRetry={resetErrorBoundary}
    />
  );
}
