/** Starts work that nobody awaits, and logs its failure. */
export function runInBackground(description: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => console.warn(`Failed to ${description}`, error));
}
