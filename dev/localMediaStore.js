export const localMediaStore = () => undefined;
