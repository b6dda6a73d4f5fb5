import { useMemo } from "react";
import { Provider, useStore } from "react-redux";

/**
 * Notifies a screen of store changes only while it has the focus, and once when
 * it regains it. Otherwise a move would also render the screens under Game Play.
 */
const FocusedStoreProvider = ({ navigation, children }) => {
  const store = useStore();
  const focusedStore = useMemo(() => {
    const subscribe = (listener) => {
      const unsubscribers = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener("focus", listener),
        // A swipe back on iOS shows the screen before it has the focus.
        navigation.addListener(
          "transitionStart",
          ({ data }) => !data.closing && listener()
        ),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
    return { ...store, subscribe };
  }, [store, navigation]);
  return <Provider store={focusedStore}>{children}</Provider>;
};

export default FocusedStoreProvider;
