import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { FeatureRow } from '@/components/base/icon-tile';
import { TextField } from '@/components/base/text-field';
import { Palette, Space } from '@/constants/theme';
import { INVALID_EMAIL_MESSAGE } from '@/lib/account/error-messages';
import { parseEmail } from '@/lib/account/sign-in-input';

import { SignInForm } from './sign-in-form';

interface EmailStepProps {
  initialEmail: string;
  errorMessage: string | null;
  isSending: boolean;
  onSubmit(email: string): void;
}

export function EmailStep({ initialEmail, errorMessage, isSending, onSubmit }: EmailStepProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit((values) => {
    const email = parseEmail(values.email);
    if (email === null) setError('email', { message: INVALID_EMAIL_MESSAGE });
    else if (!isSending) onSubmit(email);
  });

  const emailField = (
    <View style={styles.field}>
      <AppText variant="eyebrow" color={Palette.muted} aria-hidden>
        Email
      </AppText>
      <Controller
        control={control}
        name="email"
        render={({ field }) => (
          <TextField
            accessibilityLabel="Email"
            placeholder="you@example.com"
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            submitBehavior="submit"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitEmail()}
          />
        )}
      />
    </View>
  );

  return (
    <SignInForm
      title="What's your email?"
      description={"We'll send six digits to sign you in.\nThere is no password."}
      field={emailField}
      errorMessage={formState.errors.email?.message ?? errorMessage}
      footer={<Button label="Send code" isBusy={isSending} onPress={() => submitEmail()} />}
    >
      <View style={styles.benefits}>
        <FeatureRow icon="cloud" title="Backed up" description="Your days go where you sign in." />
        <FeatureRow
          icon="eye-off"
          title="Only for signing in"
          description="Your address itself is never stored."
        />
      </View>
    </SignInForm>
  );
}

const styles = StyleSheet.create({
  field: { gap: Space.sm },
  benefits: { gap: Space.md, marginTop: Space.lg },
});
