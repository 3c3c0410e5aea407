import type { Screens } from '../../navigation/types';
import { SignInScreen } from './SignInScreen';
import { SetPinScreen } from './SetPinScreen';

export type SignedOutParamList = {
  SignIn: undefined;
};

export const signedOutScreens: Screens<SignedOutParamList> = {
  SignIn: SignInScreen,
};

export type PinSetupParamList = {
  SetPin: undefined;
};

export const pinSetupScreens: Screens<PinSetupParamList> = {
  SetPin: SetPinScreen,
};
