import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Icon, Note, TextField } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import {
  formatDate,
  formatIsoDate,
  formatNrcInput,
  parseNrcNumber,
  translateParseError,
} from '@/shared/utils';
import { DateField } from '@/view/elements';

import { getBirthday, isYoungerThan } from '../age';
import { StepScreen } from '../components/StepScreen';
import type { StepProps } from './types';

const EARLIEST_DOB = '1920-01-01';
const PICKER_INITIAL_DOB = '2000-01-01';

export function DetailsStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const now = useServerNow();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { minimumAge } = flow.verification;
  const { dob, nrcNumber = '' } = flow.draft;

  const isUnderAge =
    dob !== undefined && flow.purpose !== 'badge' && isYoungerThan(dob, minimumAge, now);
  const missingDobError = isSubmitted && !dob ? t('details.dobRequired') : undefined;
  const nrcError = translateParseError(parseNrcNumber(nrcNumber));

  function submitDetails(): void {
    setIsSubmitted(true);
    if (dob && !isUnderAge && !nrcError) {
      flow.goToNextStep();
    }
  }

  return (
    <StepScreen
      flow={flow}
      heading={{ title: t('details.title'), message: t('details.message') }}
      footer={<Button label={t('common:actions.continue')} onPress={submitDetails} />}
    >
      <Card gap="lg" padding="lg">
        <DateField
          label={t('details.dob')}
          placeholder={t('details.dobPlaceholder')}
          value={dob}
          onChange={date => flow.updateDraft({ dob: date })}
          initialDate={PICKER_INITIAL_DOB}
          minimumDate={EARLIEST_DOB}
          maximumDate={formatIsoDate(now)}
          error={isUnderAge ? t('errors.under_age', { minimumAge }) : missingDobError}
        />
        <TextField
          label={t('details.nrcNumber')}
          placeholder={t('details.nrcPlaceholder')}
          hint={t('details.nrcHint')}
          error={isSubmitted ? nrcError : undefined}
          leading={<Icon icon={IdCard} color="textSecondary" />}
          value={nrcNumber}
          onChangeText={text => flow.updateDraft({ nrcNumber: formatNrcInput(text) })}
          onSubmitEditing={submitDetails}
          inputMode="numeric"
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
      {isUnderAge && (
        <Banner
          title={t('details.underAgeTitle', { date: formatDate(getBirthday(dob, minimumAge)) })}
          message={t('details.underAgeMessage')}
        />
      )}
      <Note icon={Lock} text={t('privacy')} />
    </StepScreen>
  );
}
