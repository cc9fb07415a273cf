import { registerBannerListeners } from './banner.listeners';
import { registerDownloadListeners } from './downloads.listeners';
import { registerLocaleListeners } from './locale.listeners';
import { registerMeetingSyncListeners } from './meetingSync.listeners';
import { registerOfflineCacheListeners } from './offlineCache.listeners';
import { registerOfflineQueueListeners } from './offlineQueue.listeners';
import { registerPushListeners } from './push.listeners';
import { registerRealtimeListeners } from './realtime.listeners';
import { registerSessionListeners } from './session.listeners';

export function registerListeners(startListening) {
  registerBannerListeners(startListening);
  registerDownloadListeners(startListening);
  registerLocaleListeners(startListening);
  registerMeetingSyncListeners(startListening);
  registerOfflineCacheListeners(startListening);
  registerOfflineQueueListeners(startListening);
  registerPushListeners(startListening);
  registerRealtimeListeners(startListening);
  registerSessionListeners(startListening);
}
