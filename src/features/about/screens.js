import { AboutScreen } from 'features/about/AboutScreen';
import { FontLicensesScreen } from 'features/about/FontLicensesScreen';
import { LicenseScreen } from 'features/about/LicenseScreen';
import { PrivacyScreen } from 'features/about/PrivacyScreen';
import { TechnicalLogsScreen } from 'features/technicalLogs/TechnicalLogsScreen';

export const ABOUT_SCREENS = {
  About: AboutScreen,
  Privacy: PrivacyScreen,
  License: LicenseScreen,
  FontLicenses: FontLicensesScreen,
  TechnicalLogs: TechnicalLogsScreen,
};
