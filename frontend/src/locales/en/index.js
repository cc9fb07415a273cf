import auth from './auth';
import calendar from './calendar';
import common from './common';
import goals from './goals';
import meetings from './meetings';
import members from './members';
import messages from './messages';
import network from './network';
import notifications from './notifications';
import photos from './photos';
import projects from './projects';
import releases from './releases';
import settings from './settings';
import sync from './sync';
import tickets from './tickets';
import workspaces from './workspaces';

export default {
  auth,
  calendar,
  common,
  goals,
  meetings,
  members,
  messages,
  network,
  notifications,
  photos,
  projects,
  releases,
  settings,
  sync,
  tickets,
  workspaces,
};
