import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { buildItem, buildSession, buildVehicle } from '../../../../test/builders';
import { TestPhone } from '../../../../test/TestPhone';
import { LatestInspectionSummary } from './LatestInspectionSummary';

test('the summary is in English and miles for a driver who uses Spanish', async () => {
  const phone = new TestPhone();
  const vehicle = buildVehicle();
  phone.server.handlers['GET /vehicles'] = () => [vehicle];
  const report = { vehicleId: vehicle.id, type: 'pre', odometerKm: 160_934, items: [] };
  await phone.signIn({
    session: buildSession({ locale: 'es' }),
    items: [buildItem('dvir', report)],
  });
  await phone.runtime.i18n.changeLanguage('es');

  render(
    <Provider store={phone.runtime.store}>
      <I18nextProvider i18n={phone.runtime.i18n}>
        <LatestInspectionSummary />
      </I18nextProvider>
    </Provider>,
  );

  expect(screen.getByText('Pre-trip · Unit 214 · 100,000 mi')).toBeTruthy();
});
