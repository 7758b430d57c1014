import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Logo, Screen, useIsCompactLayout } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxCount } from '@/hooks/useOutbox';
import { useRequestCode } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation';
import { useAppSelector } from '@/shared/redux';
import { parsePhone, unwrapParseResult } from '@/shared/utils';
import { FormPhoneField } from '@/view/elements';

import { Headline } from './components/Headline';
import { LegalLinks } from './components/LegalLinks';
import { WelcomeHero } from './components/WelcomeHero';
import { getRetryAfterSeconds } from './retryAfter';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const hasPendingLink = useAppSelector(state => state.pendingReferral.clicks.length > 0);
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const queuedCount = useOutboxCount();
  const isOnline = useIsOnline();
  // A compact layout cannot fit the hero, the offline messages and the button together.
  const isHeroHidden = useIsCompactLayout() && !isOnline;

  const submitPhone = handleSubmit(async values => {
    const phone = unwrapParseResult(parsePhone(values.phone));
    const { data, error } = await requestCode.run({ body: { phone } });
    if (data) {
      navigation.navigate('SignInCode', data);
    } else if (error?.code === 'rate_limited') {
      // The number was sent a code recently, and that code can still be entered.
      requestCode.reset();
      navigation.navigate('SignInCode', { phone, resendAfterSeconds: getRetryAfterSeconds(error) });
    }
  });

  return (
    <Screen>
      <Logo />
      {queuedCount > 0 ? (
        <Banner
          tone="warning"
          title={t('signIn.expiredTitle')}
          message={t('signIn.expiredMessage', { count: queuedCount })}
        />
      ) : (
        !isHeroHidden && <WelcomeHero />
      )}
      <Headline
        text={t('signIn.headline')}
        accentText={t('signIn.headlineAccent')}
        introduction={t(hasPendingLink ? 'signIn.linkIntroduction' : 'signIn.introduction')}
      />
      <Card padding="lg">
        <FormPhoneField
          control={control}
          name="phone"
          label={t('signIn.phoneLabel')}
          enterKeyHint="send"
          onSubmitEditing={() => submitPhone()}
        />
        {requestCode.errorMessage ? (
          <Banner tone="danger" message={requestCode.errorMessage} />
        ) : null}
        <Button
          label={t('signIn.submit')}
          trailingIcon={ArrowRight}
          loading={requestCode.isPending}
          onPress={submitPhone}
        />
      </Card>
      <LegalLinks />
    </Screen>
  );
}
