async function share(url: string): Promise<void> {
  try {
    await navigator.share({ url });
  } catch (error) {
    // Closing the sheet rejects too.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}

export const shareLink = 'share' in navigator ? share : undefined;
