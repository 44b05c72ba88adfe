import type { DeviceServices } from './types/device';
import type { Notifications } from './types/notifications';
import type { LocationServices } from './types/location';
import type { MediaServices } from './types/media';
import type { SocketServices } from './types/socket';
import type { PdfServices } from './types/pdf';
import type { MapServices } from './types/map';

/** Everything that needs a phone. index.js passes adapters; dev/ and the tests pass stand-ins. */
export type NativeServices = DeviceServices &
  LocationServices &
  MediaServices &
  SocketServices &
  PdfServices &
  MapServices & { notifications: Notifications };
