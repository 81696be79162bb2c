/** How much the app itself must enlarge text. A phone does it for us. */
export const TEXT_SCALE = 1;
