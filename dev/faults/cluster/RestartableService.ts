import type { Service } from '../../stack/processes';

/** A process that a fault can end and start again on the same port and files. */
export class RestartableService {
  private isRetired = false;
  private starting: Promise<Service>;

  static async start(
    startProcess: () => Promise<Service>
  ): Promise<RestartableService> {
    return new RestartableService(await startProcess(), startProcess);
  }

  constructor(
    public current: Service,
    private readonly startProcess: () => Promise<Service>
  ) {
    this.starting = Promise.resolve(current);
  }

  async restart(): Promise<void> {
    if (this.isRetired) {
      throw new Error(`${this.current.name} cannot restart after cleanup`);
    }
    this.starting = this.startProcess();
    this.current = await this.starting;
  }

  /** Ends the process for good, also if a restart is in progress. */
  async retire(signal: NodeJS.Signals): Promise<void> {
    this.isRetired = true;
    const service = await this.starting.catch(() => this.current);
    await service.stop(signal);
  }
}
