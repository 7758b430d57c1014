import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Screen } from '@/design-system';
import { useUpdateProfile } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation';
import { normalizeName, validateName } from '@/shared/utils';
import { FormTextField, StackHeader } from '@/view/elements';

import { Headline } from './components/Headline';

export function NameEntryScreen({ route }: RootScreenProps<'NameEntry'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { role } = route.params;
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });

  const submitName = handleSubmit(({ name }) =>
    updateProfile.run({ body: { name: normalizeName(name), lastRole: role } }),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('nameEntry.title')}
          subtitle={t('nameEntry.subtitle', { role: t(`common:roles.${role}`) })}
        />
      }
      footer={
        <Button
          label={t('nameEntry.submit')}
          loading={updateProfile.isPending}
          onPress={submitName}
        />
      }
    >
      <Headline
        text={t('nameEntry.headline')}
        accentText={t('nameEntry.headlineAccent')}
        artwork={{ illustration: 'wave', tone: 'warning' }}
      />
      <Card padding="lg">
        <FormTextField
          control={control}
          name="name"
          validate={validateName}
          label={t('nameEntry.label')}
          placeholder={t('nameEntry.placeholder')}
          hint={t('nameEntry.privacy')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submitName()}
        />
        {updateProfile.errorMessage ? (
          <Banner tone="danger" message={updateProfile.errorMessage} />
        ) : null}
      </Card>
    </Screen>
  );
}
