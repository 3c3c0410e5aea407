import { auth } from './auth';
import { collect } from './collect';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { more } from './more';
import { support } from './support';
import { transactions } from './transactions';
import { wallet } from './wallet';

export const hi = {
  auth,
  collect,
  common,
  errors,
  home,
  more,
  support,
  transactions,
  wallet,
};
