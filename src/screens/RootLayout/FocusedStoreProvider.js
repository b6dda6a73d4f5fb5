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
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      const removeFocusListener = navigation.addListener("focus", listener);
      return () => {
        removeStoreListener();
        removeFocusListener();
      };
    };
    return { ...store, subscribe };
  }, [store, navigation]);
  return <Provider store={focusedStore}>{children}</Provider>;
};

export default FocusedStoreProvider;
