import { StackActions, usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Header,
  IconButton,
  Screen,
  Stack,
  StepIndicator,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';

import type { StepProps } from '../steps/types';

interface StepScreenProps extends StepProps {
  heading?: { title: string; message: string };
  footer: ReactNode;
  /** Handles the back button and hardware back. Defaults to opening the previous step. */
  onBack?: () => void;
  children: ReactNode;
}

/** The scaffold of one step of the application form. */
export function StepScreen({
  flow,
  heading,
  footer,
  onBack = flow.goToPreviousStep,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const progress = { step: flow.stepNumber, stepCount: flow.stepCount };

  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? onBack() : navigation.dispatch(action),
  );

  return (
    <Screen
      header={
        <Header
          title={t(`titles.${isCompact ? 'short' : flow.purpose}`)}
          subtitle={t('common:stepProgress', progress)}
          onBack={onBack}
          trailing={
            <IconButton
              icon={X}
              label={t('saveAndClose')}
              onPress={() => navigation.dispatch(StackActions.pop())}
            />
          }
        />
      }
      footer={footer}
    >
      {flow.stepCount > 1 && <StepIndicator {...progress} />}
      {heading && (
        <Stack gap="xs">
          <Text role="heading" variant="headline">
            {heading.title}
          </Text>
          <Text color="textSecondary">{heading.message}</Text>
        </Stack>
      )}
      {children}
    </Screen>
  );
}
