import ApplicationScreen from './ApplicationScreen';

export default {Application: ApplicationScreen};
