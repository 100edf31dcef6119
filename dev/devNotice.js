import { create } from 'zustand';

export const useDevNotice = create(() => ({ notice: null }));

/** Shows what would happen outside the app: a mailed code, the share sheet. */
export const showDevNotice = (title, text) => useDevNotice.setState({ notice: { title, text } });
export const hideDevNotice = () => useDevNotice.setState({ notice: null });
