import {Box} from './restyle';

/** `share` runs from 0 to 1. */
export default function ProgressBar({label, share, ...props}) {
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={8}
      borderRadius="round"
      overflow="hidden"
      bg="hairline"
      {...props}>
      <Box width={`${percent}%`} height={8} borderRadius="round" bg="link" />
    </Box>
  );
}
