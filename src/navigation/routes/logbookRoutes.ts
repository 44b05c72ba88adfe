import type { LogDate } from '../../domain/logDay';

export type LogbookParams = { Report: undefined; Certify: { date: LogDate } };

export const logbookRoutes = { driver: {}, manager: {} };
