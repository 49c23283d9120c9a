import ServiceBookScreen from './ServiceBookScreen';
import ServiceEventScreen from './ServiceEventScreen';

export default {
  ServiceBook: ServiceBookScreen,
  ServiceEvent: ServiceEventScreen,
};
