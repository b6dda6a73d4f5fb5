import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
} from "expo-network";
import { Linking } from "react-native";

const { BLUETOOTH, CELLULAR, WIMAX } = NetworkStateType;
// A VPN over Wi-Fi can be reported as VPN or UNKNOWN, so only these are excluded.
const NON_LOCAL_TYPES = [BLUETOOTH, CELLULAR, WIMAX];

/**
 * Calls `onChange(isWifiConnected)` with the first reading, and then whenever
 * that or the phone's address changes. Android also raises an event for each
 * change of signal strength, which must not restart a search.
 */
const watchWifi = (onChange) => {
  let latestReadingId = 0;
  let reportedKey = null;

  const handleState = async ({ isConnected, type }) => {
    const readingId = (latestReadingId += 1);
    // isInternetReachable is ignored: Wi-Fi without internet is enough.
    const isWifiConnected = isConnected && !NON_LOCAL_TYPES.includes(type);
    const address = await getIpAddressAsync().catch(() => null);
    const key = `${isWifiConnected} ${address}`;
    if (readingId === latestReadingId && key !== reportedKey) {
      reportedKey = key;
      onChange(isWifiConnected);
    }
  };

  const subscription = addNetworkStateListener(handleState);
  getNetworkStateAsync().then(
    (state) => latestReadingId === 0 && handleState(state),
    // Without a reading the screens assume Wi-Fi, and the listener corrects them.
    () => {}
  );

  return () => {
    latestReadingId += 1;
    subscription.remove();
  };
};

export const network = {
  watchWifi,
  getLocalAddress: getIpAddressAsync,
  openPermissionSettings: () => Linking.openSettings(),
};
