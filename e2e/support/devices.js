export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  landscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};
