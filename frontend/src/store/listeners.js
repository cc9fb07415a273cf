import { registerMeetingSyncListeners } from './meetingSync.listeners';
import { registerOfflineCacheListeners } from './offlineCache.listeners';
import { registerOfflineQueueListeners } from './offlineQueue.listeners';
import { registerRealtimeListeners } from './realtime.listeners';
import { registerSessionListeners } from './session.listeners';

export function registerListeners(startListening) {
  registerMeetingSyncListeners(startListening);
  registerOfflineCacheListeners(startListening);
  registerOfflineQueueListeners(startListening);
  registerRealtimeListeners(startListening);
  registerSessionListeners(startListening);
}
