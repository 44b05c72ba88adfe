export type LocationServices = {}; // UNIMPLEMENTED
