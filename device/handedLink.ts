// Only in a browser can a ticket link's page hand its code to the app. On a phone the link is pasted.

export const handedLink = (): string | undefined => undefined;

export function forgetHandedLink(): void {}
