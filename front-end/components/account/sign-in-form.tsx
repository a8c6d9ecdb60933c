import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/base/app-text';
import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { Palette } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

interface SignInFormProps extends PropsWithChildren {
  title: string;
  description: string;
  field: ReactNode;
  errorMessage: string | null;
  footer: ReactNode;
  onBack?(): void;
}

/** In a compact layout the field comes first, or the keyboard would cover it and its error. */
export function SignInForm(props: SignInFormProps) {
  const { title, description, field, errorMessage, footer, onBack, children } = props;
  const isCompact = useIsCompactLayout();
  return (
    <Screen
      header={<ScreenHeader title={isCompact ? title : undefined} onExit={onBack} />}
      footer={footer}
    >
      {!isCompact && <ScreenTitle title={title} description={description} />}
      {field}
      {errorMessage !== null && <Notice message={errorMessage} />}
      {isCompact && <AppText color={Palette.secondary}>{description}</AppText>}
      {children}
    </Screen>
  );
}
