export type SocketServices = {}; // UNIMPLEMENTED
