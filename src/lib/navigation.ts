import type { EmergencyAlertType } from "@hereabouts/contract";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  /** `deviceId` selects a device; `alertId` centres the map on that alert. */
  Map: { deviceId?: string; alertId?: string } | undefined;
  Devices: undefined;
  Alerts: undefined;
  Settings: undefined;
};

type DeviceParams = { deviceId: string };

export type StackParamList = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddDevice: undefined;
  DeviceDetails: DeviceParams;
  EditDevice: DeviceParams;
  SosContacts: DeviceParams;
  Fences: DeviceParams;
  FenceEditor: DeviceParams & { fenceId?: string };
  Health: DeviceParams;
  History: DeviceParams | undefined;
  Sharing: DeviceParams;
  JoinShare: { code: string } | undefined;
  SafetyCheck: DeviceParams;
  Emergency: DeviceParams & { alertId: string; type?: EmergencyAlertType };
  Privacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParamList {}
  }
}
