import { useState } from 'react';

/** The state of a sheet or dialog: `[props to spread on it, a function that opens it]`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)] as const;
}
