import { tapButton } from '../support/actions';
import { choosePlace, openNewJobLocation, setGeolocationResult } from '../support/location';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await setGeolocationResult(page, 'denied');
  await openNewJobLocation(page);
  await tapButton(page, 'Use current position');
});

test('a denied permission offers manual search', async ({ page }) => {
  await expect(page.getByText('isn’t allowed to use your position')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('weather is disabled after a denied permission', async ({ page }) => {
  await tapButton(page, 'Back');

  await expect(page.getByText('Needed for the weather risk')).toBeVisible();
  await expect(page.getByRole('button', { name: /Pour risk/ })).toBeHidden();
});

test('a location from manual search enables weather', async ({ page }) => {
  await choosePlace(page, 'boize id', 'Boise, ID');
  await tapButton(page, 'Done');

  await tapButton(page, /^Boise, ID, Pour risk today, (Low|Moderate|High)$/);

  await expect(page.getByRole('link', { name: /Open-Meteo/ })).toBeVisible();
});
