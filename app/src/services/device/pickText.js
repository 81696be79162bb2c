/** A phone has no file chooser without a library of its own, so text is pasted there. */
export const pickText = null;
