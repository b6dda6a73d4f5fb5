import { useCallback, useEffect, useRef, useState } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useFeedback } from "../hooks/useFeedback";
import { useStableCallback } from "../hooks/useStableCallback";

import { advanceFrame } from "./timestep";
import { useRenderError } from "./useRenderError";

const NO_CONTROLS = {};

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * Runs `rules` (the exports of a game.js) on the UI thread and connects them to
 * `playfieldProps`. `onEvent` receives every event on the React thread.
 */
export const useGameLoop = (rules, playfieldProps, onEvent) => {
  const { createInitialState, advanceState, pauseState } = rules;
  const initialControls = rules.INITIAL_CONTROLS ?? NO_CONTROLS;
  const { options, savedState, isPaused } = playfieldProps;
  const playFeedback = useFeedback();
  const throwInRender = useRenderError();

  const [initialState] = useState(
    () => savedState ?? createInitialState(options)
  );
  const state = useSharedValue(() => cloneJson(initialState));
  const input = useSharedValue(() => ({ ...initialControls, commands: [] }));
  const remainderMs = useSharedValue(0);
  const hasFailed = useSharedValue(false);

  const handleEvents = useStableCallback((events) => {
    for (const event of events) {
      if (event.type === "feedback") {
        playFeedback(event.name);
      } else if (event.type === "score") {
        playfieldProps.onScoreChange(event.score);
      } else if (event.type === "levelComplete") {
        playfieldProps.onLevelComplete();
      } else if (event.type === "end") {
        playfieldProps.onEnd(event.outcome);
      }
      onEvent?.(event);
    }
  });
  const handleSave = useStableCallback((stateJson) =>
    playfieldProps.onSave(JSON.parse(stateJson))
  );
  const handleError = useStableCallback((message) =>
    throwInRender(new Error(message))
  );

  // An uncaught worklet error is fatal on a phone and bypasses error boundaries.
  const runRules = useCallback(
    (updateState) => {
      "worklet";
      if (hasFailed.get()) {
        return;
      }
      try {
        const currentState = state.get();
        updateState(currentState);
        if (currentState.events.length > 0) {
          scheduleOnRN(handleEvents, currentState.events);
          currentState.events = [];
        }
        state.modify();
      } catch (error) {
        hasFailed.set(true);
        scheduleOnRN(handleError, String(error));
      }
    },
    [state, hasFailed, handleEvents, handleError]
  );

  const handleFrame = useCallback(
    (frame) => {
      "worklet";
      runRules((currentState) => {
        remainderMs.set(
          advanceFrame(
            advanceState,
            currentState,
            input.get(),
            frame.timeSincePreviousFrame ?? 0,
            remainderMs.get()
          )
        );
      });
    },
    [runRules, advanceState, input, remainderMs]
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  // The touch that starts a new game counts; touches during a countdown do not.
  const hasStartedRef = useRef(Boolean(savedState));
  useEffect(() => {
    frameCallback.setActive(!isPaused);
    if (hasStartedRef.current) {
      input.modify((currentInput) => {
        "worklet";
        if (!isPaused) {
          return { ...currentInput, commands: [] };
        }
        if (pauseState) {
          runRules(pauseState);
        }
        scheduleOnRN(handleSave, JSON.stringify(state.get()));
        return { ...initialControls, commands: [] };
      });
    }
    hasStartedRef.current ||= !isPaused;
  }, [
    isPaused,
    frameCallback,
    input,
    state,
    runRules,
    pauseState,
    handleSave,
    initialControls,
  ]);

  /** Queues a one-off input for the next step. Callable from either thread. */
  const sendCommand = useCallback(
    (command) => {
      "worklet";
      input.modify((currentInput) => {
        "worklet";
        currentInput.commands.push(command);
        return currentInput;
      });
    },
    [input]
  );

  /** Sets a held input, such as a paddle target. Callable from either thread. */
  const setControl = useCallback(
    (name, value) => {
      "worklet";
      input.modify((currentInput) => {
        "worklet";
        currentInput[name] = value;
        return currentInput;
      });
    },
    [input]
  );

  return { state, initialState, sendCommand, setControl };
};
