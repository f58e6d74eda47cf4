import { LicensesScreen } from './LicensesScreen';

export const SETTINGS_SCREENS = {
  Licenses: LicensesScreen,
};
