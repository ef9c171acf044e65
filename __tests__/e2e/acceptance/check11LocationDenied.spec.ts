import { tapButton } from '../support/actions';
import { choosePlace, openNewJobLocation, setGeolocationResult } from '../support/location';
import { expect, test } from '../support/test';

test('after a denied permission, weather is disabled until manual search sets a location', async ({
  page,
}) => {
  await setGeolocationResult(page, 'denied');
  await openNewJobLocation(page);
  await tapButton(page, 'Use current position');
  await expect(page.getByText('isn’t allowed to use your position')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();

  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Pour risk/ })).toBeHidden();

  await tapButton(page, /Needed for the weather risk/);
  await choosePlace(page, 'boize id', 'Boise, ID');
  await tapButton(page, 'Done');
  await tapButton(page, /^Boise, ID, Pour risk today, (Low|Moderate|High)$/);
  await expect(page.getByRole('link', { name: /Open-Meteo/ })).toBeVisible();
});
