import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, radius, useTheme } from '../../theme';
import BareInput, { type BareInputProps } from './BareInput';
import IconButton from './IconButton';
import Row from './Row';

interface Props extends BareInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

const SearchField = ({ label, ...input }: Props) => {
  const { t } = useTranslation();
  const { colours, largeText, narrow } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap={10} style={[styles.box, focused && styles.focused]}>
      <Search size={20} color={colours.muted} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={largeText || narrow ? t('common.search') : label}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          tone="muted"
          onPress={() => input.onChangeText('')}
        />
      )}
    </Row>
  );
};

export default SearchField;

const useStyles = makeStyles(({ colours, shadow }) => ({
  box: {
    minHeight: 48,
    paddingLeft: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  focused: {
    borderColor: colours.accent,
    boxShadow: `0 0 0 1px ${colours.accent}`,
  },
}));
