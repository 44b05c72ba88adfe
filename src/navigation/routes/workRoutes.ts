export type WorkParams = {}; // UNIMPLEMENTED

export const workRoutes = { driver: {}, manager: {} };
