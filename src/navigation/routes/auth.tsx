import { SignInScreen } from '../../screens/auth/SignInScreen';
import { Stack } from '../stack';

export type AuthRoutes = {
  SignIn: undefined;
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);
