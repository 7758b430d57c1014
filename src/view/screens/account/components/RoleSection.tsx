import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  IconTile,
  ListGroup,
  ListRow,
  SectionHeader,
  Sheet,
  Text,
  type ListRowProps,
} from '@/design-system';
import { useCurrentRole } from '@/hooks/useSession';
import { useSwitchRole } from '@/hooks/useSwitchRole';
import type { Role } from '@/shared/redux/sessionSlice';
import { ROLE_ARTWORK } from '@/view/elements';

const ROLES = Object.keys(ROLE_ARTWORK) as Role[];

/** Switches among `heldRoles`, and adds any other role through a sheet. */
export function RoleSection({ heldRoles }: { heldRoles: Role[] }): ReactNode {
  const { t } = useTranslation('account');
  const currentRole = useCurrentRole();
  const switchRole = useSwitchRole();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const otherRoles = ROLES.filter(role => role !== currentRole);
  const addableRoles = otherRoles.filter(role => !heldRoles.includes(role));

  return (
    <>
      <SectionHeader title={t('roles.title')} small />
      <ListGroup>
        {currentRole && (
          <RoleRow
            role={currentRole}
            trailing={<Badge label={t('roles.current')} tone="success" />}
          />
        )}
        {otherRoles
          .filter(role => heldRoles.includes(role))
          .map(role => (
            <RoleRow
              key={role}
              role={role}
              trailing={
                <Text variant="label" color="accent">
                  {t('roles.switch')}
                </Text>
              }
              onPress={() => switchRole(role)}
            />
          ))}
        {addableRoles.length > 0 && (
          <ListRow
            icon={Plus}
            title={t('roles.add')}
            subtitle={t('roles.addHint')}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('roles.add')}
        description={t('roles.addDescription')}
      >
        <ListGroup>
          {addableRoles.map(role => (
            <RoleRow
              key={role}
              role={role}
              onPress={() => {
                setIsSheetVisible(false);
                switchRole(role);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

interface RoleRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  role: Role;
}

function RoleRow({ role, ...rowProps }: RoleRowProps): ReactNode {
  const { t } = useTranslation(['common', 'auth']);

  return (
    <ListRow
      {...rowProps}
      leading={<IconTile {...ROLE_ARTWORK[role]} size={38} />}
      title={t(`roles.${role}`)}
      subtitle={t(`auth:roleDescriptions.${role}`)}
    />
  );
}
