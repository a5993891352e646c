// A link opens in the browser. In the phone app it is pasted, or its short code is typed.

export const codeInAddress = (): string | undefined => undefined;

export function putCodeInAddress(_code: string | undefined): void {}

export function watchAddress(_onChange: () => void): void {}
