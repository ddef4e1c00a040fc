/** A phone has the app installed. Only the web build needs to keep its own files. */
export function keepShellOffline(): void {}
