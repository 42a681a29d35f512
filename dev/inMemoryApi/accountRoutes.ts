import type {
  ConfiguredProvider,
  ConfirmCodeData,
  CreateAppleNonceData,
  DeleteAccountData,
  ExportAccountDataData,
  GetProfileData,
  GiveConsentData,
  IssuedNonce,
  ListIdentityProvidersData,
  PendingVerification,
  Profile,
  RequestCodeData,
  ResendCodeData,
  ResetPasswordData,
  SignInResult,
  SignInWithAppleData,
  SignInWithPasswordData,
  SignOutData,
  StartSignUpData,
  UpdateProfileData,
  WithdrawConsentData,
} from '../../src/api/generated';
import { ApiRefusal, type InMemoryApi } from './inMemoryApi';

/** Serves one account, whose password is "correct horse" and whose e-mailed code is 123456. */
export function addAuthRoutes(api: InMemoryApi, profile: Profile): void {
  const session: SignInResult = { token: `token-${profile.id}`, user: profile };

  function confirmCode({ verificationId, code }: ConfirmCodeData['body']): SignInResult {
    if (code !== '123456') throw new ApiRefusal(422, 'code_incorrect');
    return { ...session, isNewAccount: verificationId === 'sign_up' };
  }

  api.addRoute<SignInWithPasswordData, SignInResult>('POST', '/auth/login', ({ body }) => {
    if (body.email !== profile.email || body.password !== 'correct horse') {
      throw new ApiRefusal(422, 'invalid_credentials');
    }
    return session;
  });
  api.addRoute<StartSignUpData, PendingVerification>('POST', '/auth/sign-up', ({ body }) => ({
    verificationId: 'sign_up',
    email: body.email,
  }));
  api.addRoute<RequestCodeData, PendingVerification>('POST', '/auth/codes', ({ body }) => ({
    verificationId: body.purpose,
    email: body.email,
  }));
  api.addRoute<ResendCodeData, PendingVerification>('POST', '/auth/codes/resend', ({ body }) => ({
    ...body,
    email: String(profile.email),
  }));
  api.addRoute<ConfirmCodeData, SignInResult>('POST', '/auth/codes/confirm', ({ body }) => confirmCode(body));
  api.addRoute<ResetPasswordData, SignInResult>('POST', '/auth/password-reset', ({ body }) => confirmCode(body));
  api.addRoute<ListIdentityProvidersData, ConfiguredProvider[]>('GET', '/auth/providers', () => [
    { provider: 'apple', clientId: 'apple-client' },
    { provider: 'google', clientId: 'google-client' },
  ]);
  api.addRoute<CreateAppleNonceData, IssuedNonce>('POST', '/auth/apple/nonce', () => ({ nonce: 'nonce-1' }));
  api.addRoute<SignInWithAppleData, SignInResult>('POST', '/auth/apple', () => session);
  api.addRoute<SignOutData, void>('POST', '/auth/logout', () => {});
}

/** Serves and modifies `profile`. */
export function addProfileRoutes(api: InMemoryApi, profile: Profile): void {
  api.addRoute<GetProfileData, Profile>('GET', '/me', () => profile);
  api.addRoute<UpdateProfileData, Profile>('PATCH', '/me', ({ body }) => Object.assign(profile, body));
  api.addRoute<DeleteAccountData, void>('DELETE', '/me', () => {});
  api.addRoute<GiveConsentData, Profile>('PUT', '/me/consent', () => {
    profile.consentAt = '2026-10-10T08:10:00Z';
    return profile;
  });
  api.addRoute<WithdrawConsentData, Profile>('POST', '/me/consent/withdraw', () => {
    profile.consentAt = null;
    return profile;
  });
  api.addRoute<ExportAccountDataData, string>('GET', '/me/export', () => '{"runs":[]}');
}
