import HouseRentScreen from './HouseRentScreen';
import PayrollScreen from './PayrollScreen';
import PayRunReportScreen from './PayRunReportScreen';
import PayRunScreen from './PayRunScreen';
import RateFormScreen from './RateFormScreen';
import RateHistoryScreen from './RateHistoryScreen';
import RatesScreen from './RatesScreen';
import SlipCorrectionScreen from './SlipCorrectionScreen';
import StandingItemFormScreen from './StandingItemFormScreen';
import StandingItemsScreen from './StandingItemsScreen';

export default {
  Payroll: PayrollScreen,
  PayRun: PayRunScreen,
  PayRunReport: PayRunReportScreen,
  Rates: RatesScreen,
  HouseRent: HouseRentScreen,
  RateHistory: RateHistoryScreen,
  RateForm: RateFormScreen,
  StandingItems: StandingItemsScreen,
  StandingItemForm: StandingItemFormScreen,
  SlipCorrection: SlipCorrectionScreen,
};
