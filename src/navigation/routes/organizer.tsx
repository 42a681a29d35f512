import { AwardsScreen } from '../../screens/organizer/AwardsScreen';
import { PaymentScreen } from '../../screens/organizer/PaymentScreen';
import { RegistrationsScreen } from '../../screens/organizer/RegistrationsScreen';
import { Stack } from '../stack';

export type OrganizerRoutes = {
  Payment: { raceId: string };
  Registrations: { raceId: string };
  Awards: { raceId: string };
};

export const organizerScreens = (
  <Stack.Group>
    <Stack.Screen name="Payment" component={PaymentScreen} />
    <Stack.Screen name="Registrations" component={RegistrationsScreen} />
    <Stack.Screen name="Awards" component={AwardsScreen} />
  </Stack.Group>
);
