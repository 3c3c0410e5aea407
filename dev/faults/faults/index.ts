import type { Fault } from './Fault';
import { killInstance, terminateInstance } from './instances';
import {
  crashPostgres,
  cutAfterCommit,
  cutBeforeCommit,
  overloadLockedWallet,
} from './postgres';
import { eraseRedis, hangRedis, stopRedis } from './redis';
import {
  failMail,
  failProvider,
  silenceMail,
  silenceProvider,
  slowMail,
  slowProvider,
} from './remotes';
import { stallSocket } from './sockets';

export const FAULTS = {
  'instance-killed': killInstance,
  'instance-terminated': terminateInstance,
  'postgres-crashed': crashPostgres,
  'commit-lost': cutBeforeCommit,
  'commit-answer-lost': cutAfterCommit,
  'wallet-overloaded': overloadLockedWallet,
  'redis-stopped': stopRedis,
  'redis-hung': hangRedis,
  'redis-flushed': eraseRedis,
  'provider-slow': slowProvider,
  'provider-failing': failProvider,
  'provider-silent': silenceProvider,
  'mail-slow': slowMail,
  'mail-failing': failMail,
  'mail-silent': silenceMail,
  'socket-stalled': stallSocket,
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

export const FAULT_NAMES = Object.keys(FAULTS) as FaultName[];
