export function watchUncaughtErrors(onError: (error: unknown) => void): void {
  const handleAsBefore = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    onError(error);
    handleAsBefore(error, isFatal);
  });
}
