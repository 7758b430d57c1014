import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { cancelConfirmation, hideToast, registerHost, useOverlayState } from './overlayStore';
import { Toast } from './Toast';

/** Renders the toast and the confirm dialog if `hostId` is topmost. The root host has no id. */
function Overlays({ hostId }: { hostId?: string }): ReactNode {
  const { hostIds, toast, confirmation } = useOverlayState();

  return hostIds.at(-1) === hostId ? (
    <>
      {toast && <Toast key={toast.id} {...toast} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  ) : null;
}

/** Moves the overlays into the enclosing native modal, which would otherwise cover them. */
export function OverlayHost(): ReactNode {
  const hostId = useId();
  useLayoutEffect(() => registerHost(hostId), [hostId]);

  return <Overlays hostId={hostId} />;
}

/** Displays `showToast` and `requestConfirmation` above `children`. Mount it once. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  useEffect(
    () => () => {
      hideToast();
      cancelConfirmation();
    },
    [],
  );

  return (
    <>
      {children}
      <Overlays />
    </>
  );
}
