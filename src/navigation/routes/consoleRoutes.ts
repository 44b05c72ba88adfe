export type ConsoleParams = {}; // UNIMPLEMENTED

export const consoleRoutes = { driver: {}, manager: {} };
