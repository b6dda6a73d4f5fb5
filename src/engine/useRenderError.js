import { useState } from "react";

/** Returns a function that throws its argument in the next render, where an error boundary catches it. */
export const useRenderError = () => {
  const [error, setError] = useState(null);
  if (error) {
    throw error;
  }
  return setError;
};
