/** Whether a host name or an address, as a socket or a URL spells it, means this machine. */
export const isLoopback = (host) => /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d{1,3}){3})$/i.test(host);
