import type { Verification } from '@/shared/api';
import { buildVerification } from '@/shared/api/verification.fixtures';
import { createFakeServices, fakeApi, renderScreen } from '@testing';

import {
  CourierApplicationScreen,
  IdentityVerificationScreen,
  ShopperApplicationScreen,
} from './ApplicationScreens';
import type { ApplicationDraft } from './draft';
import { DRAFT_KEY } from './hooks/useApplicationDraft';

const SCREENS = {
  shopper: ShopperApplicationScreen,
  courier: CourierApplicationScreen,
  badge: IdentityVerificationScreen,
};

export const DETAILS = { dob: '1998-04-12', nrcNumber: '123456/11/1' };

export const UPLOADED_PHOTOS = {
  nrcFront: { media: { id: 'front', url: '/media/front' } },
  nrcBack: { media: { id: 'back', url: '/media/back' } },
  selfie: { media: { id: 'selfie', url: '/media/selfie' } },
};

/** Opens the screen of `draft.purpose`, by default the shopper's, with `draft` in the keychain. */
export async function renderApplication(
  { purpose = 'shopper', ...draft }: ApplicationDraft,
  verification: Verification = buildVerification(),
): ReturnType<typeof renderScreen> {
  const services = createFakeServices();
  await services.secureStore.setItem(DRAFT_KEY, JSON.stringify({ purpose, ...draft }));
  fakeApi.stub('GET /verification', verification);
  return renderScreen(SCREENS[purpose], { services });
}
