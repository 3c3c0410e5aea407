type Cleanup = () => unknown;

/** Releases resources in the reverse order of their acquisition. */
export class CleanupStack {
  private readonly cleanups: Cleanup[] = [];

  /** Runs `acquire`, and releases what it registered if it throws. */
  static async guard<Result>(
    acquire: (cleanups: CleanupStack) => Promise<Result>
  ): Promise<Result> {
    const cleanups = new CleanupStack();
    try {
      return await acquire(cleanups);
    } catch (error) {
      await cleanups.run();
      throw error;
    }
  }

  add(cleanup: Cleanup): void {
    this.cleanups.push(cleanup);
  }

  /** Runs every cleanup once, even if an earlier one throws. */
  async run(): Promise<void> {
    const errors: unknown[] = [];
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      try {
        await cleanup();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, 'Cleanup failed');
    }
  }
}
