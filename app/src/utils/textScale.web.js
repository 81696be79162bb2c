// Sizes reach the page in pixels, which a browser's font size setting does not touch.
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
