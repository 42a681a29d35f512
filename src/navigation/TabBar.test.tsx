import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderApp } from '../../tests/renderApp';
import { createTestEnvironment } from '../../tests/testEnvironment';

test('pressing the selected tab scrolls its screen to the top', async () => {
  await renderApp(await createTestEnvironment(), 'Home', { screen: 'Profile' });

  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
});
