export type AppConfig = {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  /** A public Mapbox token. Without one, routes show no map. */
  mapboxAccessToken?: string;
};
