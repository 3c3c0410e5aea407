import { useState } from 'react';

/** The list item that a dialog is about. It outlives `close`, so the dialog keeps its text while fading out. */
export function useSelection<Item>() {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);

  function open(selected: Item) {
    setItem(selected);
    setIsOpen(true);
  }

  return { item, isOpen, open, close: () => setIsOpen(false) };
}
