export type TripParams = {}; // UNIMPLEMENTED

export const tripRoutes = { driver: {}, manager: {} };
