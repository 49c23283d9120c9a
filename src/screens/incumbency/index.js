import IncumbencyScreen from './IncumbencyScreen';
import PostFormScreen from './PostFormScreen';

export default {Incumbency: IncumbencyScreen, PostForm: PostFormScreen};
