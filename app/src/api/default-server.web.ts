/** The web build is served by its own server. */
export const defaultServer = window.location.origin;
