export type SafetyParams = {}; // UNIMPLEMENTED

export const safetyRoutes = { driver: {}, manager: {} };
