/** A phone has no browser history, and `Modal` handles Android's back button. */
export const useCloseOnHistoryChange: (onClose: () => void) => void = () => undefined;
