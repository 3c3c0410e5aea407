import type { Screens } from '../../navigation/types';
import type { OtpDelivery } from '../../types';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { JoinScreen } from './JoinScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { RecoveryOtpScreen } from './RecoveryOtpScreen';
import { RegisterScreen } from './RegisterScreen';
import { SetPinScreen } from './SetPinScreen';
import { SignInOtpScreen } from './SignInOtpScreen';
import { SignInPinScreen } from './SignInPinScreen';
import { SignInScreen } from './SignInScreen';

interface OtpStepParams {
  stepToken: string;
  /** Absent when no code has been sent yet; the screen then requests one. */
  otpDelivery?: OtpDelivery;
}

export type SignedOutParamList = {
  SignIn: undefined;
  SignInPin: { stepToken: string; username: string };
  SignInOtp: OtpStepParams & {
    reason?: 'pinForgotten' | 'pinAttemptsExhausted';
  };
  Register: undefined;
  Join: undefined;
  ForgotPassword: { username: string };
  RecoveryOtp: OtpStepParams & { username: string };
  NewPassword: { stepToken: string };
};

export const signedOutScreens: Screens<SignedOutParamList> = {
  SignIn: SignInScreen,
  SignInPin: SignInPinScreen,
  SignInOtp: SignInOtpScreen,
  Register: RegisterScreen,
  Join: JoinScreen,
  ForgotPassword: ForgotPasswordScreen,
  RecoveryOtp: RecoveryOtpScreen,
  NewPassword: NewPasswordScreen,
};

export type PinSetupParamList = {
  SetPin: undefined;
};

export const pinSetupScreens: Screens<PinSetupParamList> = {
  SetPin: SetPinScreen,
};
