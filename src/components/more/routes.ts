import type { Screens } from '../../navigation/types';
import { VerifyMobileScreen } from './VerifyMobileScreen';

export type MoreParamList = {
  VerifyMobile: undefined;
};

export const moreScreens: Screens<MoreParamList> = {
  VerifyMobile: VerifyMobileScreen,
};
