export const MAX_FIELDS = 1000;
export const MAX_FIELD_DEPTH = 5;
export const MAX_KEY_LENGTH = 100;
export const MAX_OPTIONS = 1000;
export const MAX_OPTIONS_IN_FORM = 20_000;
export const MAX_ROWS = 100;
export const MAX_TEXT = 10_000;
export const MAX_LINE = 200;
export const MAX_AUTOMATIONS = 100;

// More than anyone reads. It keeps the reply to a huge, broken request small.
export const MAX_PROBLEMS = 2000;
