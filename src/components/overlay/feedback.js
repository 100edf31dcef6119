import { create } from 'zustand';

export const useFeedback = create(() => ({ question: null, toast: null }));

/** Asks `{ title, text, confirmLabel, cancelLabel?, danger? }` and gives true or false. */
export function confirm(question) {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed) {
      useFeedback.setState({ question: null });
      resolve(agreed);
    }
    useFeedback.setState({ question: { ...question, answer }, toast: null });
  });
}

/** Shows a passing line. A `fault` stays until it is dismissed or replaced. */
export const showToast = (text, { fault = false } = {}) =>
  useFeedback.setState({ toast: { text, fault } });
export const hideToast = () => useFeedback.setState({ toast: null });

export function clearFeedback() {
  useFeedback.getState().question?.answer(false);
  hideToast();
}
