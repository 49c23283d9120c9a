import PensionCaseScreen from './PensionCaseScreen';
import PensionPapersScreen from './PensionPapersScreen';
import PensionQueueScreen from './PensionQueueScreen';
import PensionScreen from './PensionScreen';
import PensionSheetScreen from './PensionSheetScreen';
import PensionSummaryScreen from './PensionSummaryScreen';

export default {
  Pension: PensionScreen,
  PensionPapers: PensionPapersScreen,
  PensionCase: PensionCaseScreen,
  PensionQueue: PensionQueueScreen,
  PensionSheet: PensionSheetScreen,
  PensionSummary: PensionSummaryScreen,
};
