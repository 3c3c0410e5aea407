export { dropNextResponse, matchApiPath } from './network';
export { getVisible, openTab, pressButton } from './page';
export { fundWallet } from './wallet';
