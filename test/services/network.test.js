import * as expoNetwork from "expo-network";

import { network } from "../../src/services/network";

jest.mock("react-native", () => ({ Linking: {} }));
jest.mock("expo-network", () => ({
  NetworkStateType: {
    BLUETOOTH: "BLUETOOTH",
    CELLULAR: "CELLULAR",
    WIMAX: "WIMAX",
  },
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const WIFI = { type: "WIFI", isConnected: true, isInternetReachable: false };

const flushPromises = () => new Promise(setImmediate);

const startWatching = async (initialState) => {
  expoNetwork.getNetworkStateAsync.mockResolvedValue(initialState);
  expoNetwork.getIpAddressAsync.mockResolvedValue("192.168.1.20");
  const readings = [];
  const stopWatching = network.watchWifi((reading) => readings.push(reading));
  const [emitState] = expoNetwork.addNetworkStateListener.mock.lastCall;
  await flushPromises();
  return { readings, emitState, stopWatching };
};

test.each([
  ["Wi-Fi without internet", WIFI, true],
  ["a VPN", { type: "VPN", isConnected: true }, true],
  ["mobile data", { type: "CELLULAR", isConnected: true }, false],
  ["airplane mode", { type: "NONE", isConnected: false }, false],
])("%s is read correctly", async (_, state, expected) => {
  expect((await startWatching(state)).readings).toEqual([expected]);
});

test("an event that changes nothing is not reported", async () => {
  const { readings, emitState } = await startWatching(WIFI);
  await emitState(WIFI);
  expect(readings).toEqual([true]);
});

test("a new address is reported", async () => {
  const { readings, emitState } = await startWatching(WIFI);
  expoNetwork.getIpAddressAsync.mockResolvedValue("10.0.0.7");
  await emitState(WIFI);
  expect(readings).toEqual([true, true]);
});

test("a reading in progress is dropped when watching stops", async () => {
  const { readings, emitState, stopWatching } = await startWatching(WIFI);
  emitState({ type: "NONE", isConnected: false });
  stopWatching();
  await flushPromises();
  expect(readings).toEqual([true]);
});
