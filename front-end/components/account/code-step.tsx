import { useState } from 'react';

import { Button } from '@/components/base/button';
import { TextButton } from '@/components/base/text-button';
import { useBackButton } from '@/hooks/use-back-button';
import { useClockValue } from '@/hooks/use-clock-value';
import { CODE_LENGTH } from '@/lib/account/sign-in-input';

import { CodeField } from './code-field';
import { SignInForm } from './sign-in-form';

const RESEND_COOLDOWN_SECONDS = 30;

interface CodeStepProps {
  email: string;
  sentAt: Date;
  errorMessage: string | null;
  isSending: boolean;
  isVerifying: boolean;
  onSubmit(code: string): void;
  onResend(): void;
  onBack(): void;
}

export function CodeStep(props: CodeStepProps) {
  const { email, sentAt, errorMessage, isSending, isVerifying, onSubmit, onResend, onBack } = props;
  const [code, setCode] = useState('');
  const cooldownSeconds = useClockValue((now) => {
    const elapsedSeconds = Math.floor(Math.abs(now.getTime() - sentAt.getTime()) / 1000);
    return Math.max(RESEND_COOLDOWN_SECONDS - elapsedSeconds, 0);
  });
  const countdown = cooldownSeconds > 0 ? ` in 0:${String(cooldownSeconds).padStart(2, '0')}` : '';
  useBackButton(onBack);

  function changeCode(nextCode: string) {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) onSubmit(nextCode);
  }

  return (
    <SignInForm
      title="Check your email"
      description={`We sent six digits to ${email}. They work for 10 minutes.`}
      field={<CodeField code={code} onChange={changeCode} />}
      errorMessage={errorMessage}
      onBack={onBack}
      footer={
        code.length === CODE_LENGTH && (
          <Button label="Continue" isBusy={isVerifying} onPress={() => onSubmit(code)} />
        )
      }
    >
      <TextButton
        label={isSending ? 'Sending…' : `Send a new code${countdown}`}
        isDisabled={cooldownSeconds > 0 || isSending || isVerifying}
        onPress={onResend}
      />
    </SignInForm>
  );
}
