import { useEffect, useState } from 'react';

/** False at first and whenever `subject` changes, and true once it has stood for the delay. */
export function useHasLasted(delay: number, subject: string | number = ''): boolean {
  const [lasting, setLasting] = useState<typeof subject>();
  useEffect(() => {
    const timer = setTimeout(() => setLasting(subject), delay);
    return () => clearTimeout(timer);
  }, [delay, subject]);
  return lasting === subject;
}
