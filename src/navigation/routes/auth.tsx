import type { CodeRequest, PendingVerification } from '../../api/generated';
import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { EnterCodeScreen } from '../../screens/auth/EnterCodeScreen';
import { RequestCodeScreen } from '../../screens/auth/RequestCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { Stack } from '../stack';

export type AuthRoutes = {
  SignIn: undefined;
  /** `email` carries over what was typed on Sign in. */
  CreateAccount: { email: string };
  RequestCode: CodeRequest;
  EnterCode: PendingVerification & { isPasswordReset?: boolean };
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </Stack.Group>
);
