import CorrectionScreen from './CorrectionScreen';
import OrderScreen from './OrderScreen';

export default {Order: OrderScreen, Correction: CorrectionScreen};
