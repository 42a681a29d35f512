import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from './useServices';

/** Opens Consent once, after the sign-in that created the account. */
export function useConsentPrompt(): void {
  const navigation = useNavigation();
  const { store } = useServices().session;

  useEffect(() => {
    if (!store.getState().isConsentPromptDue) return;
    store.setState({ isConsentPromptDue: false });
    navigation.navigate('Consent');
  }, [navigation, store]);
}
