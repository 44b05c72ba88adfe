export type CommunicationParams = {}; // UNIMPLEMENTED

export const communicationRoutes = { driver: {}, manager: {} };
