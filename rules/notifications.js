/** How long the server holds a wait for notifications. Proxies commonly cut a silent call at 30 s or 60 s. */
export const HOLD_MS = 25_000;
