import { useTranslation } from 'react-i18next';

/** Returns a column's name in a spreadsheet: A for index 0, and AA for 26. */
function getColumnLetters(index: number): string {
  const letterCount = 26;
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % letterCount));
  return index < letterCount
    ? letter
    : getColumnLetters(Math.floor(index / letterCount) - 1) + letter;
}

/** Names a column by its title, or by its letters when it has none. */
export function useColumnName(): (index: number, title?: string) => string {
  const { t } = useTranslation();
  return (index, title = '') =>
    title ||
    t('imports.columns.untitled', { letters: getColumnLetters(index) });
}
