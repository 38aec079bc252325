import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView, ScreenStatusBar, StatusBarBackdrop } from '@/components/ui';
import { artworkColors, radius, spacing, type Colors } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { useStyles } from '@/hooks/useTheme';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useSignIn } from './useSignIn';
import { WelcomeHeader } from './WelcomeHeader';

export function SignInScreen(): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { hasSeenSignIn } = useSettings();
  const { user } = useSession();
  const [emailText, setEmailText] = useState(user?.email ?? '');
  const flow = useSignIn();
  useHardwareBack(flow.codeEmail ? flow.returnToEmail : undefined);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenStatusBar style="light" />
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHeader
          hasTagline={!flow.codeEmail}
          onClose={hasSeenSignIn ? flow.closeScreen : undefined}
        />
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.gutter }]}>
          {flow.codeEmail ? (
            <CodeForm flow={flow} email={flow.codeEmail} />
          ) : (
            <EmailForm flow={flow} emailText={emailText} onEmailTextChange={setEmailText} />
          )}
        </View>
      </FormScrollView>
      <StatusBarBackdrop color={artworkColors.sky} />
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.card },
    content: { flexGrow: 1 },
    form: {
      gap: spacing.md,
      marginTop: -radius.hero,
      padding: spacing.xl,
      borderTopLeftRadius: radius.hero,
      borderTopRightRadius: radius.hero,
      backgroundColor: colors.card,
    },
  });
