import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getFieldFrameStyle } from '../../ui/fieldFrame';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../ui/theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = theme.typography.body;

  return (
    <Row
      gap={10}
      style={[
        getFieldFrameStyle(theme, isFocused, false),
        {
          minHeight: 52,
          marginHorizontal: SCREEN_MARGIN,
          marginBottom: 10,
          paddingVertical: 0,
          paddingRight: 0,
        },
      ]}
    >
      <Icon glyph={Search} color="textMuted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={t('jobs.search')}
        placeholder={t('jobs.search')}
        placeholderTextColor={theme.colors.textMuted}
        selectionColor={theme.colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: TOUCH_TARGET_SIZE,
          fontFamily,
          fontSize,
          color: theme.colors.text,
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      {query !== '' && (
        <IconButton
          label={t('jobs.clearSearch')}
          icon={X}
          color="textMuted"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
