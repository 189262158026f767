export const DELETE_CONFIRMATION_WORD = 'DELETE';

/** Ignores the space that a keyboard suggestion adds, and accepts full-width letters. */
export function checkDeleteConfirmation(text: string): 'confirmed' | 'wrongCase' | 'unconfirmed' {
  const word = text.normalize('NFKC').trim();
  if (word === DELETE_CONFIRMATION_WORD) return 'confirmed';
  return word.toUpperCase() === DELETE_CONFIRMATION_WORD ? 'wrongCase' : 'unconfirmed';
}
