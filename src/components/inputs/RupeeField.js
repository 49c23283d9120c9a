import {useText} from '../../translations/useText';
import {Text} from '../basics';
import TextField from './TextField';

// From five digits, a missing or extra zero is hard to see without grouping.
const LARGE_AMOUNT = /^\d{5,12}$/;

export default function RupeeField({hint, ...props}) {
  const {format} = useText();
  const groupedAmount =
    LARGE_AMOUNT.test(props.value) && format.rupees(Number(props.value));
  return (
    <TextField
      inputMode="numeric"
      hint={[groupedAmount, hint].filter(Boolean).join(' · ') || undefined}
      before={
        <Text aria-hidden variant="label" color="muted" pl="l">
          ₹
        </Text>
      }
      {...props}
    />
  );
}
