const PRIVATE_ADDRESS_PATTERN =
  /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;
const HOSTS_PER_SUBNET = 254;

/**
 * Returns the broadcast address and every other address of the /24 of
 * `localAddress`, or no addresses unless it is private (RFC 1918).
 */
export const getSubnetProbeAddresses = (localAddress) => {
  if (!PRIVATE_ADDRESS_PATTERN.test(localAddress)) {
    return { broadcastAddress: null, unicastAddresses: [] };
  }
  const prefix = localAddress.slice(0, localAddress.lastIndexOf("."));
  return {
    broadcastAddress: "255.255.255.255",
    // A send to the phone's own address succeeds even without the permission.
    unicastAddresses: Array.from(
      { length: HOSTS_PER_SUBNET },
      (_, index) => `${prefix}.${index + 1}`
    ).filter((address) => address !== localAddress),
  };
};
