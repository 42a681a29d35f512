import { setRegistrationSettings } from '../../src/api/generated';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';

for (const [buttonName, expectedText] of [
  ['Registrations', 'No athletes yet'],
  ['Edit race', 'Tell runners the basics'],
  ['Awards', 'No winners yet'],
  ['Go to payment', 'Room for more'],
] as const) {
  test(`"${buttonName}" on Race detail opens its screen`, async ({ page }) => {
    const organizer = await createUser();
    const race = await createPublishedRace(organizer);
    const body = { athleteLimit: 120, isListed: true };
    await setRegistrationSettings({ client: organizer.client, path: { race_id: race.id }, body });
    await openApp(page, organizer, `/races/${race.id}`);

    await pressButton(page, buttonName);

    await expect(locateText(page, expectedText)).toBeVisible();
  });
}
