// Two minutes come to 75 MB: clear enough for a face or a number plate, and well under the size limit.
export const VIDEO_BIT_RATE = 5_000_000;
