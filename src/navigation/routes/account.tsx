import { ConsentScreen } from '../../screens/auth/ConsentScreen';
import { Stack } from '../stack';

export type AccountRoutes = {
  Consent: undefined;
};

export const accountScreens = <Stack.Screen name="Consent" component={ConsentScreen} />;
