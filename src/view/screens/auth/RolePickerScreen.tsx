import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  Screen,
  SelectableCard,
  Stack,
  useIsCompactLayout,
} from '@/design-system';
import { useSignOut } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation';
import type { Role } from '@/shared/redux/sessionSlice';
import { ROLE_ARTWORK } from '@/view/elements';

import { Headline } from './components/Headline';

/** The courier role is added from Profile. */
const INITIAL_ROLES: Role[] = ['customer', 'vendor', 'promoter', 'shopper'];

export function RolePickerScreen({ navigation }: RootScreenProps<'RolePicker'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const signOut = useSignOut();
  const isCompact = useIsCompactLayout();
  const [selectedRole, setSelectedRole] = useState<Role>('customer');

  return (
    <Screen
      footer={
        <Button
          label={t('rolePicker.submit', { role: t(`common:roles.${selectedRole}`) })}
          onPress={() => navigation.navigate('NameEntry', { role: selectedRole })}
        />
      }
    >
      <Headline
        text={t('rolePicker.headline')}
        accentText={t('rolePicker.headlineAccent')}
        introduction={t('rolePicker.introduction')}
      />
      <Stack role="radiogroup" aria-label={t('rolePicker.label')}>
        {INITIAL_ROLES.map(role => (
          <SelectableCard
            key={role}
            title={t(`common:roles.${role}`)}
            titleVariant="heading"
            description={t(`roleDescriptions.${role}`)}
            leading={
              <IconTile
                {...ROLE_ARTWORK[role]}
                size={isCompact ? 44 : 68}
                background={role === selectedRole ? 'card' : undefined}
              />
            }
            selected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </Stack>
      <Button
        label={t('rolePicker.useAnotherPhone')}
        variant="ghost"
        size="small"
        onPress={signOut}
      />
    </Screen>
  );
}
