import {Text} from '../basics';
import TextField from './TextField';

export default function RupeeField(props) {
  return (
    <TextField
      inputMode="numeric"
      before={
        <Text aria-hidden variant="label" color="muted" pl="l">
          ₹
        </Text>
      }
      {...props}
    />
  );
}
