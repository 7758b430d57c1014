import type { ReactNode } from 'react';

import { Avatar } from '@/design-system';
import { useMediaSource } from '@/hooks/useMediaSource';

interface UserAvatarProps {
  user: { name: string | null; photoUrl: string | null };
  size?: number;
}

/** The profile photo, or the initials, of a user from the API. */
export function UserAvatar({ user, size }: UserAvatarProps): ReactNode {
  const source = useMediaSource(user.photoUrl, { size: 'thumbnail', isPublic: false });

  return <Avatar name={user.name ?? ''} source={source} size={size} />;
}
