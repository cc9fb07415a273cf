import { registerSessionListeners } from './auth/session.listeners';
import { registerDownloadListeners } from './files/downloads.listeners';
import { registerUploadListeners } from './files/uploads.listeners';
import { registerOfflineQueueListeners } from './messages/offlineQueue.listeners';
import { registerBadgeListeners } from './notifications/badge.listeners';
import { registerBannerListeners } from './notifications/banner.listeners';
import { registerPendingReadListeners } from './notifications/pendingReads.listeners';
import { registerPushListeners } from './notifications/push.listeners';
import { registerNotFoundListeners } from './offline/notFound.listeners';
import { registerOfflineCacheListeners } from './offline/offlineCache.listeners';
import { registerRealtimeListeners } from './offline/realtime.listeners';
import { registerLocaleListeners } from './settings/locale.listeners';
import { registerMeetingSyncListeners } from './sync/meetingSync.listeners';

export function registerListeners(startListening) {
  registerBadgeListeners(startListening);
  registerBannerListeners(startListening);
  registerDownloadListeners(startListening);
  registerLocaleListeners(startListening);
  registerMeetingSyncListeners(startListening);
  registerNotFoundListeners(startListening);
  registerOfflineCacheListeners(startListening);
  registerOfflineQueueListeners(startListening);
  registerPendingReadListeners(startListening);
  registerPushListeners(startListening);
  registerRealtimeListeners(startListening);
  registerSessionListeners(startListening);
  registerUploadListeners(startListening);
}
