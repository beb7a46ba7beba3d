/** A phone already holds the app, and its store brings new releases. */
export function registerServiceWorker(): void {}
