// Keep the imports few: they load before every test file, whose `jest.mock` calls do not reach them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { installFakeAppState } from './fakeAppState';
import { emitNetworkState } from './fakeNetInfo';
import { FakeWebSocket } from './fakeWebSocket';
import { mockApi } from './mockApi';

/** Returns the clock, the network, the API and the storage to those of a new phone. */
export async function resetTestEnvironment() {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
  installFakeAppState();
  emitNetworkState('online');
  mockApi.reset();
  await AsyncStorage.clear();
}
