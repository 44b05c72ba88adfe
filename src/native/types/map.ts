export type MapServices = {}; // UNIMPLEMENTED
