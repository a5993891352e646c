// The tab's own storage outlasts a trip to the sign-in provider, which an address's fragment does not.
const KEY = 'handed-ticket-link';

export const handLinkToApp = (code: string): void => sessionStorage.setItem(KEY, code);

export const handedLink = (): string | undefined => sessionStorage.getItem(KEY) ?? undefined;

export const forgetHandedLink = (): void => sessionStorage.removeItem(KEY);
