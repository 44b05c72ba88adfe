import type { LogDate } from '../../domain/logDay';
import { CertifyScreen } from '../../screens/hours/CertifyScreen';
import { CycleScreen } from '../../screens/hours/CycleScreen';
import { DutyEditScreen } from '../../screens/hours/DutyEditScreen';
import { DutyNoteScreen, type DutyNoteParams } from '../../screens/hours/DutyNoteScreen';
import { LogDayFieldsScreen } from '../../screens/hours/LogDayFieldsScreen';
import { PriorHoursScreen } from '../../screens/hours/PriorHoursScreen';
import {
  SpecialCategoryScreen,
  type SpecialCategoryParams,
} from '../../screens/hours/SpecialCategoryScreen';
import type { DutyEditParams } from '../../screens/hours/useDutyEditForm';
import { LockedReportScreen } from '../../screens/report/LockedReportScreen';
import { ReportScreen } from '../../screens/report/ReportScreen';
import { AUTH_ROUTES } from './accountRoutes';

export type LogbookParams = {
  Report: undefined;
  /** A name of its own keeps an open `Report` from outliving the session without the PIN. */
  ExpiredSessionReport: undefined;
  Certify: { date: LogDate };
  Cycle: undefined;
  DutyEdit: DutyEditParams;
  DutyNote: DutyNoteParams;
  LogDayFields: { date: LogDate };
  PriorHours: undefined;
  SpecialCategory: SpecialCategoryParams;
};

export const OFFICER_LOCK_ROUTES = { LockedReport: LockedReportScreen };
export const EXPIRED_SESSION_ROUTES = { ...AUTH_ROUTES, ExpiredSessionReport: ReportScreen };

export const logbookRoutes = {
  driver: {
    Report: ReportScreen,
    Certify: CertifyScreen,
    Cycle: CycleScreen,
    DutyEdit: DutyEditScreen,
    DutyNote: DutyNoteScreen,
    LogDayFields: LogDayFieldsScreen,
    PriorHours: PriorHoursScreen,
    SpecialCategory: SpecialCategoryScreen,
  },
  manager: {},
};
