export const startedRuntimes = [];

export function stopStartedRuntimes() {
  startedRuntimes.splice(0).forEach(runtime => runtime.stop());
}
