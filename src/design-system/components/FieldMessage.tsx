import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Note } from './Note';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line below a form control: its `error` if there is one, otherwise its `hint`. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  if (error) {
    return <Note role="alert" icon={CircleAlert} color="danger" text={error} />;
  }
  return hint ? <Note text={hint} /> : null;
}
