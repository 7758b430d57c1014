import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  CodeInput,
  Divider,
  Note,
  Row,
  Screen,
  Text,
  TextButton,
} from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { formatCountdown, formatDuration, formatPhone } from '@/shared/utils';
import { StackHeader } from '@/view/elements';

import { Headline } from './components/Headline';
import { CODE_LENGTH, useCodeVerification } from './hooks/useCodeVerification';

export function SignInCodeScreen({ navigation, route }: RootScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { phone, resendAfterSeconds } = route.params;
  const verification = useCodeVerification(phone, resendAfterSeconds);
  const { code, lockSeconds, requestError, resendSeconds, verifyCode } = verification;
  const isLocked = lockSeconds > 0;

  const mainAction = isLocked ? (
    <Button label={t('code.useAnotherPhone')} variant="secondary" onPress={navigation.goBack} />
  ) : (
    <Button
      label={t('code.submit')}
      loading={verification.isVerifying}
      onPress={() => verifyCode(code)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('code.title')} subtitle={t('code.subtitle')} />}
      footer={mainAction}
    >
      <Headline
        text={t(isLocked ? 'code.lockedHeadline' : 'code.headline')}
        accentText={t(isLocked ? 'code.lockedHeadlineAccent' : 'code.headlineAccent')}
        artwork={{ illustration: isLocked ? 'lock' : 'phonePrompt', tone: 'accent' }}
      />
      <Card padding="lg" gap="lg">
        <Row>
          <Text variant="title" flex>
            {formatPhone(phone)}
          </Text>
          <TextButton
            label={t('common:actions.edit')}
            aria-label={t('code.editPhone')}
            onPress={navigation.goBack}
          />
        </Row>
        <Divider dashed />
        {isLocked ? (
          <Banner
            tone="danger"
            icon={Lock}
            title={t('code.lockedTitle')}
            message={t('code.lockedMessage', { duration: formatDuration(lockSeconds) })}
          />
        ) : (
          <>
            <CodeInput
              label={t('code.label')}
              length={CODE_LENGTH}
              value={code}
              onChangeText={verification.changeCode}
              onComplete={verifyCode}
              error={verification.codeError}
              autoComplete="sms-otp"
              textContentType="oneTimeCode"
              autoFocus
            />
            {requestError ? <Banner tone="danger" message={requestError} /> : null}
            {resendSeconds > 0 ? (
              <Note
                text={t('code.resendCountdown', { countdown: formatCountdown(resendSeconds) })}
              />
            ) : (
              <Button
                label={t('code.resend')}
                variant="secondary"
                size="medium"
                onPress={verification.resendCode}
              />
            )}
          </>
        )}
      </Card>
      <Note icon={ShieldCheck} text={t('code.secrecy')} centered />
    </Screen>
  );
}
