import { useEffect, useState } from 'react';

/**
 * Keeps what is slow to draw out of a screen's first frame. Nothing may move when it comes.
 * @param {{ children: React.ReactNode }} props
 */
export function AfterFirstPaint({ children }) {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    // A frame's callback runs before its paint, and a timer set there runs after it.
    const frame = requestAnimationFrame(() => setTimeout(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted && children;
}
