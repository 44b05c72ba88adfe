import auth from './auth.json';
import common from './common.json';
import console from './console.json';
import hours from './hours.json';
import settings from './settings.json';
import sync from './sync.json';

export const en = { auth, common, console, hours, settings, sync };
