import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { waitUntil } from '../utils/waitUntil';
import { ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 10_000;
const PROBE_TIMEOUT_MS = 5000;
const RETAINED_LINE_COUNT = 40;

export type Environment = Record<string, string>;

export type OutputListener = (processName: string, line: string) => void;

interface Command {
  executable: string;
  args: string[];
  /** Added to the environment of this process. */
  environment?: Environment;
}

/** Runs a command to completion and returns its output. A failure includes stderr. */
export async function runCommand(command: Command): Promise<string> {
  const { stdout } = await promisify(execFile)(
    command.executable,
    command.args,
    getSpawnOptions(command)
  );
  return stdout;
}

interface ServiceOptions extends Command {
  name: string;
  /** Answers 2xx once the service accepts requests. */
  readinessUrl: string;
  onOutput?: OutputListener;
  /**
   * For a service whose children would outlive it. The terminal's Ctrl-C no
   * longer reaches it, so the caller must handle signals.
   */
  hasOwnProcessGroup?: boolean;
}

/** A long-running child process that serves HTTP. */
export class Service {
  readonly name: string;
  /** Resolves when the process has exited, for any reason. */
  readonly exited: Promise<void>;
  private readonly child: ChildProcess;
  private readonly recentLines: string[] = [];
  private isRunning = true;

  /** Starts the process and resolves once it is ready. */
  static async start(options: ServiceOptions): Promise<Service> {
    const service = new Service(options);
    try {
      await service.waitUntilReady(options.readinessUrl);
    } catch (error) {
      await service.stop();
      throw error;
    }
    return service;
  }

  private constructor(options: ServiceOptions) {
    this.name = options.name;
    const child = spawn(options.executable, options.args, {
      ...getSpawnOptions(options),
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: options.hasOwnProcessGroup,
    });
    this.child = child;

    child.on('error', (error) => this.retainLine(error.message));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        this.retainLine(line);
        options.onOutput?.(this.name, line);
      });
    }

    const killChild = () => {
      child.kill('SIGKILL');
      if (options.hasOwnProcessGroup && child.pid !== undefined) {
        killProcessGroup(child.pid);
      }
    };
    child.once('exit', killChild);
    // An uncaught exception skips every asynchronous cleanup.
    process.once('exit', killChild);
    this.exited = new Promise((resolve) => {
      child.once('close', () => {
        this.isRunning = false;
        process.off('exit', killChild);
        resolve();
      });
    });
  }

  /** Sends `signal`, then SIGKILL if the process outlives the stop timeout. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.child.kill(signal);
    const timer = setTimeout(() => this.child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await this.exited;
    clearTimeout(timer);
  }

  private retainLine(line: string): void {
    this.recentLines.push(line);
    if (this.recentLines.length > RETAINED_LINE_COUNT) {
      this.recentLines.shift();
    }
  }

  private async waitUntilReady(url: string): Promise<void> {
    const probeReadiness = () => {
      if (!this.isRunning) {
        const output = this.recentLines.join('\n');
        throw new Error(`${this.name} exited during startup:\n${output}`);
      }
      return fetch(url, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }).then(
        (response) => response.ok,
        () => false
      );
    };
    await waitUntil(
      `${this.name} answers at ${url}`,
      probeReadiness,
      START_TIMEOUT_MS
    );
  }
}

function getSpawnOptions({ environment }: Command) {
  return { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } };
}

function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch {
    // The group has no process left.
  }
}
