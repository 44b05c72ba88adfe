export type MediaParams = {}; // UNIMPLEMENTED

export const mediaRoutes = { driver: {}, manager: {} };
