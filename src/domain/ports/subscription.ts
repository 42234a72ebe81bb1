/** Removes a listener or cancels a timer. Safe to call more than once. */
export type Unsubscribe = () => void;
