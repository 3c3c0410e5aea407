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
  /** Defaults to the repository's root. */
  workingDirectory?: string;
  /** Defaults to the user of this process. Only root can name another. */
  user?: { uid: number; gid: number };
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
  /**
   * A URL that answers 2xx, or a function that resolves, once the service
   * accepts requests.
   */
  readiness: string | (() => Promise<unknown>);
  onOutput?: OutputListener;
  /**
   * For a service whose children would outlive it. The terminal's Ctrl-C no
   * longer reaches it, so the caller must handle signals.
   */
  hasOwnProcessGroup?: boolean;
}

/** A long-running child process that serves requests. */
export class Service {
  readonly name: string;
  /** Resolves when the process has exited, for any reason. */
  readonly exited: Promise<void>;
  private readonly child: ChildProcess;
  private readonly recentLines: string[] = [];
  private hasExited = false;

  /** Starts the process and resolves once it is ready. */
  static async start(options: ServiceOptions): Promise<Service> {
    const service = new Service(options);
    try {
      await service.waitUntilReady(options.readiness);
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
        this.hasExited = true;
        process.off('exit', killChild);
        resolve();
      });
    });
  }

  get isRunning(): boolean {
    return !this.hasExited;
  }

  /** The exit status, or null while running and after death by a signal. */
  get exitCode(): number | null {
    return this.child.exitCode;
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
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

  private async waitUntilReady(
    readiness: ServiceOptions['readiness']
  ): Promise<void> {
    const probeReadiness = () => {
      if (!this.isRunning) {
        const output = this.recentLines.join('\n');
        throw new Error(`${this.name} exited during startup:\n${output}`);
      }
      const probe =
        typeof readiness === 'string' ? requestUrl(readiness) : readiness();
      return probe.then(
        () => true,
        () => false
      );
    };
    await waitUntil(`${this.name} is ready`, probeReadiness, START_TIMEOUT_MS);
  }
}

async function requestUrl(url: string): Promise<void> {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
}

function getSpawnOptions({
  environment,
  workingDirectory = ROOT_DIRECTORY,
  user,
}: Command) {
  return {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    ...user,
  };
}

function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch {
    // The group has no process left.
  }
}
