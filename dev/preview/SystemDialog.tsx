import type { ReactElement, ReactNode } from 'react';

interface SystemDialogProps {
  title: string;
  onCancel: () => void;
  onSubmit?: (formData: FormData) => void;
  children: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A modal that stands in for a dialog drawn by the operating system. */
export function SystemDialog({
  title,
  onCancel,
  onSubmit,
  children,
}: SystemDialogProps): ReactElement {
  return (
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label={title}
      onCancel={onCancel}
      onClick={event => event.stopPropagation()}
    >
      <form action={onSubmit}>
        <h2>{title}</h2>
        {children}
      </form>
    </dialog>
  );
}
