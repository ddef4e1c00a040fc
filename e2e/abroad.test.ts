import { expect, test } from 'vitest';
import { addMember } from '../server/test/support/members';
import { openPhoneAs } from './support/members';
import { button, sees, serverForTest } from './support/phone';

test('Add Spot says so when the pin is tapped abroad', async () => {
  const server = await serverForTest();
  const page = await openPhoneAs(server.url, await addMember(server));
  await button(page, 'Add a spot').click();
  const coordinates = page.getByRole('textbox', { name: 'Coordinates', exact: true });
  await coordinates.fill('33.59, 130.40');
  await button(page, 'Publish spot').click();
  await sees(page, 'enter coordinates in South Korea');

  // The form's map opens on all of Korea, with the North at its top.
  const map = page.locator('.leaflet-container').filter({ visible: true }).last();
  await map.click({ position: { x: 90, y: 8 } });
  await sees(page, 'The pin is outside South Korea');
  await coordinates.fill('37.2406, 131.8669');
  await expect.poll(() => page.getByText('The pin is outside South Korea').count()).toBe(0);
});
