import type { Screens } from '../../navigation/types';
import { ChangeDisplayNameScreen } from './ChangeDisplayNameScreen';
import { ChangeMobileScreen } from './ChangeMobileScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { ChangeVpaScreen } from './ChangeVpaScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { InviteStaffScreen } from './InviteStaffScreen';
import { ProfileScreen } from './ProfileScreen';
import { StaffScreen } from './StaffScreen';
import { VerifyMobileScreen } from './VerifyMobileScreen';

export type MoreParamList = {
  Profile: undefined;
  ChangeDisplayName: undefined;
  ChangeVpa: undefined;
  VerifyMobile: undefined;
  ChangeMobile: undefined;
  Staff: undefined;
  InviteStaff: undefined;
  ChangePin: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const moreScreens: Screens<MoreParamList> = {
  Profile: ProfileScreen,
  ChangeDisplayName: ChangeDisplayNameScreen,
  ChangeVpa: ChangeVpaScreen,
  VerifyMobile: VerifyMobileScreen,
  ChangeMobile: ChangeMobileScreen,
  Staff: StaffScreen,
  InviteStaff: InviteStaffScreen,
  ChangePin: ChangePinScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  DeleteAccount: DeleteAccountScreen,
};
