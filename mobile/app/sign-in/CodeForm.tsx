import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Text, TextField } from '@/components/ui';
import { fonts, spacing, typography } from '@/constants/theme';
import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '@/domain/signInInput';

import type { SignInFlow } from './useSignIn';

export function CodeForm({ flow, email }: { flow: SignInFlow; email: string }): ReactElement {
  const { t } = useTranslation('signIn');
  const [code, setCode] = useState('');

  function handleCodeChange(text: string): void {
    const digits = extractCodeDigits(text);
    if (digits === code) return;
    setCode(digits);
    flow.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH) flow.verifyCode(digits);
  }

  function resendCode(): void {
    setCode('');
    flow.sendCode(email);
  }

  return (
    <>
      <View style={styles.introduction}>
        <Text variant="heading" isHeader>
          {t('code.title')}
        </Text>
        <Text color="secondary">{t('code.message', { email })}</Text>
      </View>
      {/* `maxLength` would cut pasted text before its spaces are removed. */}
      <TextField
        label={t('code.label')}
        value={code}
        error={flow.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={handleCodeChange}
      />
      <Button
        label={t('code.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={flow.pendingRequest === 'verifyCode'}
        onPress={() => flow.verifyCode(code)}
      />
      <ButtonRow>
        <Button
          variant="text"
          isCompact
          label={t('code.changeEmail')}
          onPress={flow.returnToEmail}
        />
        <Button
          variant="text"
          isCompact
          label={t('code.resend')}
          isLoading={flow.pendingRequest === 'sendCode'}
          onPress={resendCode}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  code: {
    fontFamily: fonts.bold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
