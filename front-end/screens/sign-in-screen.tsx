import { CodeStep } from '@/components/account/code-step';
import { EmailStep } from '@/components/account/email-step';
import { JournalChoiceStep } from '@/components/account/journal-choice-step';
import { RestoreStep } from '@/components/account/restore-step';
import { useSignIn } from '@/hooks/mutations/use-sign-in';
import { useSettings } from '@/hooks/queries/use-settings';
import type { ScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { isOnboarded } = useSettings().device;
  const { step, errorMessage, ...signIn } = useSignIn();

  function leaveScreen() {
    if (!navigation.isFocused()) return;
    if (isOnboarded) navigation.goBack();
    else navigation.replace('AreaSetup');
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          errorMessage={errorMessage}
          isSending={signIn.isSending}
          onSubmit={signIn.sendCode}
        />
      );
    case 'code':
      return (
        <CodeStep
          // A new code starts with an empty field.
          key={step.sentAt.getTime()}
          email={step.email}
          sentAt={step.sentAt}
          errorMessage={errorMessage}
          isSending={signIn.isSending}
          isVerifying={signIn.isVerifying}
          onSubmit={(code) => signIn.submitCode({ email: step.email, code })}
          onResend={() => signIn.sendCode(step.email)}
          onBack={() => signIn.editEmail(step.email)}
        />
      );
    case 'journalChoice':
      return (
        <JournalChoiceStep
          errorMessage={errorMessage}
          isSaving={signIn.isSaving}
          onChoose={(choice) => signIn.chooseJournal(step.session, choice)}
        />
      );
    case 'restore':
      return <RestoreStep onDone={leaveScreen} />;
  }
}
