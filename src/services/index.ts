export { ApiError, hasErrorCode } from './api/ApiError';
export { flattenPages } from './cache/pages';
export { queryKeys } from './cache/queryKeys';
export type { TransactionFilters } from './cache/queryKeys';
export type { DeviceServices, PickedImage } from './device/types';
