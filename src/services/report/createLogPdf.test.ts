import { buildItem, buildSession } from '../../../test/builders';
import { buildChangeAt, buildOffDutyEdit, YESTERDAY } from '../../../test/logbookBuilders';
import { TestPhone } from '../../../test/TestPhone';
import { preferencesChanged } from '../../store/preferencesSlice';
import { createLogPdf } from './createLogPdf';

async function printLog(items, { from = YESTERDAY, preferences = {}, driverCount = 1 } = {}) {
  const phone = new TestPhone();
  await phone.signIn({ session: buildSession({ role: 'manager' }) });
  phone.services.store.dispatch(preferencesChanged(preferences));
  const drivers = Array.from({ length: driverCount }, () => buildSession().user);
  drivers.forEach(
    driver => (phone.server.handlers[`GET /drivers/${driver.id}/log`] = () => ({ driver, items })),
  );
  const createPdf = jest.spyOn(phone.services.native, 'createPdf').mockResolvedValue({});
  await createLogPdf(phone.services, { drivers, from, to: YESTERDAY });
  return createPdf.mock.calls[0][0];
}

test('each driver has a page for each day', async () => {
  const html = await printLog([], { from: '2026-06-07', driverCount: 2 });

  expect(html.match(/<section>/g)).toHaveLength(6);
});

test('the report is in English and miles whatever the preferences', async () => {
  const items = [buildItem('distance', { date: YESTERDAY, distanceKm: 161 })];

  const html = await printLog(items, { preferences: { locale: 'es', distanceUnit: 'km' } });

  expect(html).toMatch(/Tue, Jun 9, 2026.*Miles driven<\/dt>\s*<dd>100<.*70 hours in 8 days/s);
});

test('markup in a note is escaped', async () => {
  const html = await printLog([buildChangeAt('ON', '06:00', { note: '<script>&' })]);

  expect(html).toContain('&#60;script&#62;&#38;');
});

test('an edit over GPS Driving is marked', async () => {
  const html = await printLog([
    buildChangeAt('D', '06:00', { origin: 'auto' }),
    buildOffDutyEdit('08:00', '09:00'),
  ]);

  expect(html).toContain('Edited: Meal · Changes Driving that GPS recorded');
});
