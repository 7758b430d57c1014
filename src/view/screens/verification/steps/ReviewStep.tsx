import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Checkbox,
  FieldMessage,
  ListGroup,
  ListRow,
  Note,
  showToast,
  type ListRowProps,
} from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useCurrentUser } from '@/hooks/useSession';
import { useAppNavigation } from '@/navigation';
import { api } from '@/shared/api';
import { formatDate } from '@/shared/utils';

import { StepScreen } from '../components/StepScreen';
import { buildIdentity, PHOTO_NAMES } from '../draft';
import type { StepProps } from './types';

export function ReviewStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslation('verification');
  const submitApplication = useOnlineAction(api.endpoints.submitApplication);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { purpose, draft, updateDraft } = flow;
  const { hasAndroidPhone } = draft;
  const isPhoneUnconfirmed = purpose === 'shopper' && !hasAndroidPhone;

  async function sendApplication(): Promise<void> {
    setIsSubmitted(true);
    if (isPhoneUnconfirmed) {
      return;
    }
    const { error } = await submitApplication.run({
      body: { purpose, identity: buildIdentity(draft), hasAndroidPhone },
    });
    // The server deletes an upload that stays unattached for 30 days.
    const expiredPhotoName = PHOTO_NAMES.find(name => error?.fields?.[`${name}Id`]);
    if (expiredPhotoName) {
      updateDraft({ [expiredPhotoName]: undefined, step: 'photos' });
      showToast(t('photos.expired'), 'warning');
    }
  }

  return (
    <StepScreen
      flow={flow}
      heading={{ title: t('review.title'), message: t('review.message') }}
      footer={
        <>
          {purpose === 'shopper' && (
            <Checkbox
              label={t('review.androidPhone')}
              value={hasAndroidPhone ?? false}
              onChange={value => updateDraft({ hasAndroidPhone: value })}
            />
          )}
          <FieldMessage
            error={
              isSubmitted && isPhoneUnconfirmed
                ? t('errors.android_phone_required')
                : submitApplication.errorMessage
            }
          />
          <Button label={t('review.submit')} onPress={sendApplication} />
        </>
      }
    >
      <ApplicationSummary flow={flow} />
      <Note icon={Lock} text={t('privacy')} />
    </StepScreen>
  );
}

function ApplicationSummary({ flow }: StepProps): ReactNode {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { dob, nrcNumber } = flow.draft;
  const { isIdentityRequired, assessment } = flow.verification;

  const identityRows: ListRowProps[] = isIdentityRequired
    ? [
        {
          icon: Calendar,
          title: t('details.dob'),
          subtitle: dob && formatDate(dob),
          onPress: () => flow.updateDraft({ step: 'details' }),
        },
        {
          icon: IdCard,
          title: t('details.nrcNumber'),
          subtitle: nrcNumber,
          onPress: () => flow.updateDraft({ step: 'details' }),
        },
        {
          icon: Camera,
          title: t('review.photos'),
          subtitle: t('review.photosValue'),
          onPress: () => flow.updateDraft({ step: 'photos' }),
        },
      ]
    : [{ icon: IdCard, title: t('review.identity'), subtitle: t('review.identityValue') }];

  return (
    <ListGroup>
      <ListRow
        icon={User}
        title={t('review.name')}
        subtitle={user?.name}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      {identityRows.map(row => (
        <ListRow key={row.title} {...row} />
      ))}
      {flow.purpose === 'shopper' && (
        <ListRow
          icon={ClipboardCheck}
          tone="success"
          title={t('review.assessment')}
          subtitle={t('review.assessmentValue', {
            score: assessment.passedScore,
            questionCount: assessment.questionCount,
          })}
        />
      )}
    </ListGroup>
  );
}
