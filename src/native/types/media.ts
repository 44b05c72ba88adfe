export type MediaServices = {}; // UNIMPLEMENTED
