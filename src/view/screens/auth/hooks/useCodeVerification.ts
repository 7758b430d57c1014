import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useRequestCode, useSignIn } from '@/hooks/useSession';
import type { ApiError } from '@/shared/api';
import { translateError } from '@/shared/i18n';

import { getRetryAfterSeconds } from '../retryAfter';
import { useCountdown } from './useCountdown';

export const CODE_LENGTH = 6;

interface CodeVerification {
  code: string;
  /** Why `code` was refused. */
  codeError: string | undefined;
  /** Any other failure, such as a lost connection. */
  requestError: string | undefined;
  isVerifying: boolean;
  /** Seconds until a new code can be requested. */
  resendSeconds: number;
  /** Seconds until the number is unlocked, or 0 if it is not locked. */
  lockSeconds: number;
  changeCode: (code: string) => void;
  verifyCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
}

/** The state of entering, verifying and resending the sign-in code for `phone`. */
export function useCodeVerification(phone: string, resendAfterSeconds: number): CodeVerification {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const [errors, setErrors] = useState<{ code?: string; request?: string }>({});
  const [resendSeconds, startResendCountdown] = useCountdown(resendAfterSeconds);
  const [lockSeconds, startLockCountdown] = useCountdown(0);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrors({});
  }

  function handleError(error: ApiError): void {
    if (error.code === 'phone_locked') {
      changeCode('');
      startLockCountdown(getRetryAfterSeconds(error));
    } else if (error.fields?.code) {
      setCode('');
      setErrors({ code: translateError(error) });
    } else {
      setErrors({ request: translateError(error) });
    }
  }

  async function verifyCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) {
      setErrors({ code: t('code.incomplete') });
      return;
    }
    const { error } = await signIn.run({ body: { phone, code: enteredCode } });
    if (error) {
      handleError(error);
    }
  }

  async function resendCode(): Promise<void> {
    const { data, error } = await requestCode.run({ body: { phone } });
    if (data) {
      changeCode('');
      startResendCountdown(data.resendAfterSeconds);
      showToast(t('code.resent'));
    } else if (error) {
      handleError(error);
    }
  }

  return {
    code,
    codeError: errors.code,
    requestError: errors.request,
    isVerifying: signIn.isPending,
    resendSeconds,
    lockSeconds,
    changeCode,
    verifyCode,
    resendCode,
  };
}
