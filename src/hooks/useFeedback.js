import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { triggerFeedback } from "../store/thunks";

/** Returns `playFeedback(eventName)`; the names are in constants/feedback.js. */
export const useFeedback = () => {
  const dispatch = useDispatch();
  return useCallback(
    (eventName) => dispatch(triggerFeedback(eventName)),
    [dispatch]
  );
};
