import audit from './audit.json';
import auth from './auth.json';
import common from './common.json';
import console from './console.json';
import documents from './documents.json';
import drivers from './drivers.json';
import hours from './hours.json';
import inspections from './inspections.json';
import logbook from './logbook.json';
import media from './media.json';
import messages from './messages.json';
import notifications from './notifications.json';
import report from './report.json';
import rewards from './rewards.json';
import routes from './routes.json';
import safety from './safety.json';
import settings from './settings.json';
import sos from './sos.json';
import sync from './sync.json';
import tasks from './tasks.json';
import today from './today.json';
import tracking from './tracking.json';
import training from './training.json';

export const es = {
  audit,
  auth,
  common,
  console,
  documents,
  drivers,
  hours,
  inspections,
  logbook,
  media,
  messages,
  notifications,
  report,
  rewards,
  routes,
  safety,
  settings,
  sos,
  sync,
  tasks,
  today,
  tracking,
  training,
};
