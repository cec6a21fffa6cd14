import { countCharacters } from '@gym/contract/common';
import type { ReactNode } from 'react';
import { Text } from '../ui/Text';

/** Counts as the server does: code points, without surrounding whitespace. */
export function CharacterCounter({ text, maxLength }: { text: string; maxLength: number }): ReactNode {
  const characterCount = countCharacters(text.trim());

  return (
    <Text
      variant="detail"
      color={characterCount > maxLength ? 'danger' : 'textSecondary'}
      align="right"
      aria-label={`${characterCount} of ${maxLength} characters`}
    >
      {characterCount}/{maxLength}
    </Text>
  );
}
