/** A phone's camera module has its decoder built in. */
export async function loadQrDecoder(): Promise<void> {}
