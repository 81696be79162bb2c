import { requireAccount } from './session';

/** The signed-in member's own storage on this server. Take it before the first `await`: it stays theirs whoever signs in next. */
export const memberStorage = () => requireAccount().storage;
