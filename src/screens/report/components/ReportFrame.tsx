import { useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { ScreenChromeContext } from '../../../components/ScreenChrome';
import { joinDetails } from '../../../domain/text';
import { useNow } from '../../../hooks/useNow';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import { describeTimezone } from '../../../i18n/timezones';
import { createReportFormatters, REPORT_TITLE } from '../../../services/report/describeReportDay';
import { listRoadsideDates } from '../../../services/report/roadsideReport';
import { ThemeContext, useTheme } from '../../../theme/ThemeContext';
import { ReportBody } from './ReportBody';

type Props = {
  renderHeader(text: { title: string; subtitle: string }): ReactNode;
  footer: ReactNode;
};

/** The report on a plain ground and without the role's notices, which can name a violation. */
export function ReportFrame({ renderHeader, footer }: Props): ReactNode {
  const theme = useTheme();
  const { fleet } = useAccount();
  const { i18n } = useUserServices();
  const { headerAction } = useContext(ScreenChromeContext);
  const plainTheme = useMemo(
    () => ({ ...theme, colors: { ...theme.colors, background: theme.colors.card } }),
    [theme],
  );
  const englishI18n = useMemo(() => i18n.cloneInstance({ lng: 'en' }), [i18n]);
  const dates = listRoadsideDates(useNow(), fleet.timezone);
  const format = createReportFormatters({ i18n, fleet });
  const subtitle = joinDetails(
    [dates[dates.length - 1], dates[0]].map(date => format.logDate(date, 'monthDay')).join(' – '),
    describeTimezone(englishI18n.t, fleet.timezone),
  );
  return (
    <ThemeContext value={plainTheme}>
      <ScreenChromeContext value={{ headerAction }}>
        <Screen header={renderHeader({ title: REPORT_TITLE, subtitle })} footer={footer}>
          <I18nextProvider i18n={englishI18n}>
            <ReportBody dates={dates} />
          </I18nextProvider>
        </Screen>
      </ScreenChromeContext>
    </ThemeContext>
  );
}
