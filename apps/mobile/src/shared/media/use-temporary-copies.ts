import { useEffect, useState } from 'react';

interface TemporaryCopy {
  releaseCopy: () => void;
}

/** A set of picked files, each of which is released when the calling component unmounts. */
export function useTemporaryCopies(): Set<TemporaryCopy> {
  const [copies] = useState(() => new Set<TemporaryCopy>());
  useEffect(() => () => copies.forEach((copy) => copy.releaseCopy()), [copies]);
  return copies;
}
