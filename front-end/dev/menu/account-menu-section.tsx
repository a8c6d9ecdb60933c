import { useEffect, useState } from 'react';

import { AppText } from '@/components/base/app-text';
import { Section } from '@/components/base/section';
import { TextField } from '@/components/base/text-field';
import { Palette } from '@/constants/theme';
import {
  getLatestCode,
  getStubMode,
  setStubMode,
  signInWithoutCode,
  STUB_MODES,
  TEST_EMAIL,
  type StubMode,
} from '@/dev/account-controls';

import { MenuActions, MenuChoice } from './menu-controls';

export function AccountMenuSection({ onClose }: { onClose(): void }) {
  const [email, setEmail] = useState(TEST_EMAIL);
  const [message, setMessage] = useState('');
  const [mode, setMode] = useState<StubMode>('normal');
  const showError = (error: Error) => setMessage(error.message);

  useEffect(() => {
    getStubMode().then(setMode, () => setMessage('The development server is unreachable.'));
  }, []);

  function showLatestCode() {
    getLatestCode(email).then((code) => setMessage(`Latest code: ${code}`), showError);
  }

  return (
    <Section title="Account">
      <TextField
        accessibilityLabel="Test address"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        value={email}
        onChangeText={setEmail}
      />
      <MenuActions
        actions={{
          'Test login': () => signInWithoutCode(email).then(onClose, showError),
          'Show latest code': showLatestCode,
        }}
      />
      {message !== '' && (
        <AppText variant="label" color={Palette.sun} selectable>
          {message}
        </AppText>
      )}
      <MenuChoice
        label="Model stub"
        values={STUB_MODES}
        value={mode}
        onChange={(nextMode) => setStubMode(nextMode).then(() => setMode(nextMode), showError)}
      />
    </Section>
  );
}
