import { parseArgs } from 'node:util';
import { FAULT_NAMES } from './faults';
import type { FaultName } from './faults';

export interface Options {
  seed: string;
  faultNames: FaultName[];
  faultCount: number;
  minPaymentCount: number;
}

export function parseOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      seed: { type: 'string', default: '1' },
      only: { type: 'string' },
      faults: { type: 'string' },
      payments: { type: 'string', default: '5000' },
    },
  });
  const faultNames = values.only?.split(',').map(parseFaultName) ?? FAULT_NAMES;
  return {
    seed: values.seed,
    faultNames,
    faultCount:
      values.faults === undefined
        ? faultNames.length
        : parseCount('faults', values.faults),
    minPaymentCount: parseCount('payments', values.payments),
  };
}

function parseFaultName(value: string): FaultName {
  const name = FAULT_NAMES.find((candidate) => candidate === value);
  if (!name) {
    throw new Error(
      `--only must name faults among ${FAULT_NAMES.join(', ')}, not "${value}"`
    );
  }
  return name;
}

function parseCount(option: string, value: string): number {
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`--${option} must be a positive integer, not "${value}"`);
  }
  return Number(value);
}
