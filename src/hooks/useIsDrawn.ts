import { useEffect, useState } from 'react';

/** False until the frame that first draws the component, so that off-screen content can follow it. */
export function useIsDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsDrawn(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isDrawn;
}
