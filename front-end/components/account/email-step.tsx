import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { FeatureRow } from '@/components/base/icon-tile';
import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { TextField } from '@/components/base/text-field';
import { Palette, Space } from '@/constants/theme';
import { INVALID_EMAIL_MESSAGE } from '@/lib/account/error-messages';
import { parseEmail } from '@/lib/account/sign-in-input';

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
  const message = formState.errors.email?.message ?? errorMessage;

  const submitEmail = handleSubmit((values) => {
    const email = parseEmail(values.email);
    if (email === null) setError('email', { message: INVALID_EMAIL_MESSAGE });
    else if (!isSending) onSubmit(email);
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label="Send code" isBusy={isSending} onPress={() => submitEmail()} />}
    >
      <ScreenTitle
        title="What's your email?"
        description="We'll send six digits to sign you in. There is no password."
      />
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
      {message !== null && <Notice message={message} />}
      <View style={styles.benefits}>
        <FeatureRow
          icon="cloud"
          title="Backed up"
          description="Your days follow you to your next phone."
        />
        <FeatureRow
          icon="eye-off"
          title="Only for signing in"
          description="Your address itself is never stored."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: Space.md, marginTop: Space.lg },
});
