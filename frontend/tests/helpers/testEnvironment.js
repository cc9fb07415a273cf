import AsyncStorage from '@react-native-async-storage/async-storage';
import { installFakeAppState } from './deviceEvents';
import { emitNetworkState } from './fakeNetInfo';
import { FakeWebSocket } from './fakeWebSocket';
import { mockApi } from './mockApi';

const TEST_START_TIME = new Date('2027-01-12T10:00:00Z');

/** Returns the clock, the network, the API and the storage to those of a new phone. */
export async function resetTestEnvironment() {
  jest.useFakeTimers({ now: TEST_START_TIME });
  globalThis.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
  installFakeAppState();
  emitNetworkState('online');
  mockApi.reset();
  await AsyncStorage.clear();
}
