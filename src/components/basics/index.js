export {default as Icon} from './Icon';
export {Box, Row, Text} from './restyle';
export {default as Tappable} from './Tappable';
