import {useEffect, useState} from 'react';

// FlashList's default on phones. It is explicit so that the benchmark measures the same window.
const DRAW_DISTANCE = 250;
// About the length of a screen's opening animation.
const DELAY_MS = 300;

/** How far beyond the viewport a list renders. It starts at 0, so rows out of view do not delay the first paint. */
export function useDrawDistance() {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}
