import Config from 'react-native-config';
import type { AppConfig } from '../../config';

/** Reads the settings that the native build took from the `.env` file. */
export function readConfig(): AppConfig {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set: copy .env.example to .env and rebuild the app');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN || undefined,
  };
}
