import Info from 'lucide-react-native/icons/info';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Note, Screen, SkeletonList, Switch } from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useCurrentUser } from '@/hooks/useSession';
import { useGetNotificationSettingsQuery, type NotificationSettings } from '@/shared/api';
import { muteCategoryAction } from '@/shared/api/notifications/actions';
import { CATEGORIES, getCategory, type Category } from '@/shared/api/notifications/categories';
import { useAppDispatch } from '@/shared/redux';
import { QueryView, StackHeader } from '@/view/elements';

import { CATEGORY_ARTWORK } from './artwork';
import { PermissionBanner } from './components/PermissionBanner';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = useGetNotificationSettingsQuery();
  const isVendor = useCurrentUser()?.roles.includes('vendor');
  const categories = CATEGORIES.filter(category => category !== 'newOrders' || isVendor);

  return (
    <Screen header={<StackHeader title={t('title')} subtitle={t('settings.subtitle')} />}>
      <PermissionBanner />
      <QueryView query={query} skeleton={<SkeletonList rowCount={categories.length} />}>
        {settings => (
          <>
            <ListGroup>
              {categories.map(category => (
                <CategoryRow key={category} category={category} settings={settings} />
              ))}
            </ListGroup>
            <Note icon={Info} text={t('settings.listNote')} />
            <Note icon={MessageSquareText} text={t('settings.smsNote')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface CategoryRowProps {
  category: Category;
  settings: NotificationSettings;
}

function CategoryRow({ category, settings }: CategoryRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const queuedChange = useOutboxEntries(muteCategoryAction)
    .filter(({ payload, status }) => payload.category === category && status !== 'refused')
    .at(-1);
  const isMuted =
    queuedChange?.payload.isMuted ?? settings.mutedTypes.map(getCategory).includes(category);
  const title = t(`categories.${category}.title`);

  return (
    <ListRow
      {...CATEGORY_ARTWORK[category]}
      title={title}
      subtitle={t(`categories.${category}.description`)}
      trailing={
        <Switch
          label={title}
          value={!isMuted}
          onChange={isOn => dispatch(muteCategoryAction.enqueue({ category, isMuted: !isOn }))}
        />
      }
    />
  );
}
