import { useOutboxEntries } from '@/hooks/useOutbox';
import { useCurrentUser } from '@/hooks/useSession';
import { saveProfileAction } from '@/shared/api/profile';
import type { User } from '@/shared/redux/sessionSlice';

/** Returns the signed-in user with their queued profile changes applied. */
export function useProfile(): User | null {
  const user = useCurrentUser();
  const entries = useOutboxEntries(saveProfileAction).filter(entry => entry.status !== 'refused');

  return (
    user &&
    entries.reduce(
      (profile, { payload, photos }) => ({
        ...profile,
        name: payload.name ?? profile.name,
        photoUrl: payload.isPhotoRemoved ? null : (photos[0]?.image.uri ?? profile.photoUrl),
      }),
      user,
    )
  );
}
