import { addAuthRoutes, addProfileRoutes } from '../dev/inMemoryApi/accountRoutes';
import type { Profile } from '../src/api/generated';
import { buildProfile } from './builders';
import { fillField, pressButton } from './renderApp';
import { createTestEnvironment, type TestEnvironment } from './testEnvironment';

/** Builds a test environment whose API serves the account of `profile`, without signing in. */
export async function createAccountEnvironment(profile: Profile = buildProfile()) {
  const environment = await createTestEnvironment(null);
  addAuthRoutes(environment.api, profile);
  addProfileRoutes(environment.api, profile);
  return environment;
}

export async function createSignedInEnvironment(profile: Profile = buildProfile()) {
  const environment = await createAccountEnvironment(profile);
  await environment.services.session.startSession({ token: `token-${profile.id}`, user: { ...profile } });
  return environment;
}

export function getRequestBodies({ api }: TestEnvironment, path: string) {
  return api.requests.filter((request) => request.path === path).map((request) => request.body);
}

export async function submitSignIn(email = 'ada@example.com', password = 'correct horse') {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
