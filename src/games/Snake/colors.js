/** A blue that stands out from the lawn and the hedge in both themes. */
export const SKIN_COLOR = "#6F9BFF";
