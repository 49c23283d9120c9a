import {Platform} from 'react-native';

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
