import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

type Props = {
  label: string;
  query: string;
  onQueryChange(query: string): void;
  onFocus?: () => void;
};

export function SearchField({ label, query, onQueryChange, onFocus }: Props): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={query}
      onChangeText={onQueryChange}
      onFocus={onFocus}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" colour="textMuted" />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            colour="textMuted"
            size={20}
            onPress={() => onQueryChange('')}
          />
        )
      }
    />
  );
}
