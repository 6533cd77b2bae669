/** A browser's vibration is a buzz, not a tap. */
export const tapFeedback = () => undefined;
