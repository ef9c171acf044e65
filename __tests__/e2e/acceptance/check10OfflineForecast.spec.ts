import { setOffline } from '../support/account';
import { tapButton } from '../support/actions';
import { getFigure } from '../support/results';
import { expect, test } from '../support/test';
import { advanceClock, openWeather, unlockForecast } from '../support/weather';

test('in airplane mode Weather shows the cached days with their age, and results compute', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  await openWeather(page);
  await unlockForecast(page);

  await setOffline(page, true);
  await advanceClock(page, 3);
  await page.reload();
  await tapButton(page, 'Weather');

  await expect(page.getByText('Updated 3 h ago')).toBeVisible();
  // The site's midnight can fall within the three hours.
  await expect(page.getByText(/^Next 1[45] days$/)).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getFigure(page, 'Concrete to order')).toHaveAccessibleName(
    'Concrete to order: 8.00 yd³, 1 truck',
  );
});
