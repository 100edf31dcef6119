/** Lets the screen draw before more work that holds the thread. */
export const nextFrame = () => new Promise((resolve) => setTimeout(resolve, 16));
