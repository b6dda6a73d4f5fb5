/** A network service whose Wi-Fi is switched by `setWifiConnected`. */
export const createFakeNetwork = ({
  isWifiConnected = true,
  onOpenSettings = () => {},
} = {}) => {
  const listeners = new Set();
  let isConnected = isWifiConnected;
  return {
    watchWifi: (onChange) => {
      listeners.add(onChange);
      onChange(isConnected);
      return () => listeners.delete(onChange);
    },
    openPermissionSettings: onOpenSettings,
    setWifiConnected: (newIsConnected) => {
      isConnected = newIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
};
