import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text, TextField } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

import type { SignInFlow } from './useSignIn';

type EmailFormProps = {
  flow: SignInFlow;
  emailText: string;
  onEmailTextChange: (text: string) => void;
};

export function EmailForm({ flow, emailText, onEmailTextChange }: EmailFormProps): ReactElement {
  const { t } = useTranslation('signIn');
  const { isSignedIn, isAccountDeleted } = useSession();
  const signedInNote = t(isAccountDeleted ? 'email.deletedNote' : 'email.expiredNote');
  return (
    <>
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="mail-outline"
        value={emailText}
        error={flow.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          onEmailTextChange(text);
          flow.clearError();
        }}
        onSubmitEditing={() => flow.sendCode(emailText)}
      />
      <Button
        label={t('email.send')}
        isLoading={flow.pendingRequest === 'sendCode'}
        onPress={() => flow.sendCode(emailText)}
      />
      <View>
        <Button
          variant="text"
          label={t(isSignedIn ? 'email.later' : 'email.skip')}
          onPress={flow.closeScreen}
        />
        <Text variant="caption" color="secondary" align="center">
          {isSignedIn ? signedInNote : t('email.note')}
        </Text>
      </View>
    </>
  );
}
