import { EventEmitter } from "node:events";

import { createFakeTcpModule } from "./fakeTcpModule";
import { createFakeUdpModule } from "./fakeUdpModule";

/** Loads a private copy of the adapter and of each socket library over `nativeModules`. */
const loadModules = (nativeModules, emitter) => {
  const deviceEventEmitter = {
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  globalThis.__DEV__ = false;
  jest.resetModules();
  // Metro resolves "buffer" to the npm package, where Jest would use Node's.
  jest.doMock("buffer", () => jest.requireActual("buffer/"));
  jest.doMock("react-native", () => ({
    NativeModules: nativeModules,
    DeviceEventEmitter: deviceEventEmitter,
    NativeEventEmitter: class {
      addListener = deviceEventEmitter.addListener;
    },
  }));
  return {
    createLanLink: require("../../../../src/services/lanLink").createLanLink,
    udp: require("react-native-udp"),
    tcp: require("react-native-tcp-socket"),
  };
};

/** A phone at `address` whose `link` is the real adapter over the real libraries. */
export const createNativePhone = ({ network, platform, address }) => {
  const emitter = new EventEmitter().setMaxListeners(0);
  // React Native's emitter does not throw on an "error" event with no listener.
  emitter.on("error", () => {});
  const emit = (eventName, event) => emitter.emit(eventName, event);

  const phone = {
    platform,
    address,
    isPermissionDenied: false,
    isUnreachable: () => false,
    crashes: [],
    connectOptions: [],
  };
  const udpModule = createFakeUdpModule({ phone, network, emit });
  const tcpModule = createFakeTcpModule({ phone, network, emit });
  const { createLanLink, udp, tcp } = loadModules(
    { UdpSockets: udpModule.nativeModule, TcpSockets: tcpModule.nativeModule },
    emitter
  );

  return Object.assign(phone, {
    link: createLanLink({
      udp,
      tcp,
      getLocalAddress: async () => phone.address,
    }),
    countSockets: () => udpModule.countSockets() + tcpModule.countSockets(),
    failReceiving: udpModule.failReceiving,
  });
};
