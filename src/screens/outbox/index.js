import DraftsScreen from './DraftsScreen';

export default {Drafts: DraftsScreen};
