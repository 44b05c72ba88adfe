export type LogbookParams = {}; // UNIMPLEMENTED

export const logbookRoutes = { driver: {}, manager: {} };
