import ImportBatchScreen from './ImportBatchScreen';
import ImportFileScreen from './ImportFileScreen';
import ImportsScreen from './ImportsScreen';

export default {
  Import: ImportsScreen,
  ImportFile: ImportFileScreen,
  ImportBatch: ImportBatchScreen,
};
