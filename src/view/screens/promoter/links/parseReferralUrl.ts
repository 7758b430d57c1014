import type { PendingClick } from '@/shared/redux/pendingReferralSlice';

const CODE_PATTERN = /^(?:tumako:\/|https:\/\/[^/]+)\/r\/([0-9a-z]+)/i;
const PAGE_CLICK_PATTERN = /[?&]click=([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;

/** Parses an App Link or a `tumako://r/CODE` URL. Returns null for any other `url`. */
export function parseReferralUrl(url: string): Omit<PendingClick, 'openedAtMs'> | null {
  const code = CODE_PATTERN.exec(url)?.[1];
  return code ? { code: code.toUpperCase(), pageClickId: PAGE_CLICK_PATTERN.exec(url)?.[1] } : null;
}
