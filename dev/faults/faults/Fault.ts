import { setTimeout as delay } from 'node:timers/promises';
import type { Workload } from '../client/Workload';
import type { Cluster } from '../cluster/Cluster';
import type { SeededRandom } from '../SeededRandom';

export interface FaultContext {
  cluster: Cluster;
  workload: Workload;
  random: SeededRandom;
}

/** Injects a fault under load, checks what must hold meanwhile, and removes its cause. */
export type Fault = (context: FaultContext) => Promise<void>;

/** Lets the workload run into a fault for 1 to 3 seconds. */
export function sustainFault(random: SeededRandom): Promise<void> {
  return delay(random.drawInteger(1000, 3000));
}
