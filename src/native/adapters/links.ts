import { Linking, Platform } from 'react-native';
import type { Links } from '../types/device';

export const links: Links = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  openUrl: url => Linking.openURL(url),
};
