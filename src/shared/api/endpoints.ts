import { baseApi } from './core/baseApi';

type Role = 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';

export interface GetMeApiResponse {
  id: string;
  phone: string;
  name: string | null;
  roles: Role[];
  lastRole: Role | null;
}

export interface SocketEvents {
  'account:updated': object;
  'order:updated': { orderId: string };
  'order:removed': { orderId: string };
  typing: { orderId: string };
}

export const api = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<
      { phone: string; resendAfterSeconds: number },
      { body: { phone: string } }
    >({ query: ({ body }) => ({ url: '/auth/request-code', method: 'POST', body }) }),
    verifyCode: build.mutation<
      { token: string; user: GetMeApiResponse },
      { body: { phone: string; code: string } }
    >({ query: ({ body }) => ({ url: '/auth/verify', method: 'POST', body }) }),
    getMe: build.query<GetMeApiResponse, void>({ query: () => ({ url: '/me' }) }),
    updateMe: build.mutation<GetMeApiResponse, { body: { name?: string; lastRole?: Role } }>({
      query: ({ body }) => ({ url: '/me', method: 'PATCH', body }),
    }),
  }),
});
