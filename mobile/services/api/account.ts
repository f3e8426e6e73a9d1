import type {
  CodeCheck,
  CodeRequest,
  CodeSent,
  Me,
  ProfileChange,
  Service,
  SignedIn,
} from '@lvm/core';
import { setServerNow } from '../serverClock';
import { api } from './base';

const HEALTH_TIMEOUT_MS = 5000;

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    service: build.query<Service, void>({
      query: () => ({ url: '/health', timeout: HEALTH_TIMEOUT_MS }),
      extraOptions: { once: true, vital: true },
      transformResponse: (service: Service) => {
        setServerNow(service.now);
        return service;
      },
    }),
    requestCode: build.mutation<CodeSent, CodeRequest>({
      query: body => ({ url: '/v1/auth/code', method: 'POST', body }),
      extraOptions: { once: true },
    }),
    verifyCode: build.mutation<SignedIn, CodeCheck>({
      query: body => ({ url: '/v1/auth/verify', method: 'POST', body }),
      extraOptions: { once: true },
    }),
    me: build.query<Me, void>({ query: () => '/v1/me', providesTags: ['Me'] }),
    changeProfile: build.mutation<Me, ProfileChange>({
      query: body => ({ url: '/v1/me', method: 'PATCH', body }),
    }),
    registerPushToken: build.mutation<object, string>({
      query: token => ({
        url: '/v1/push-token',
        method: 'POST',
        body: { token },
      }),
    }),
  }),
});

export const {
  useServiceQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useChangeProfileMutation,
  useRegisterPushTokenMutation,
} = accountApi;
