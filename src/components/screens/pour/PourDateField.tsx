import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTheme } from 'styled-components/native';
import { addDays, formatCalendarDate, getCalendarDate } from '../../../utils/i18n/calendarDate';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { useServices } from '../../shared/ServicesContext';
import { getFieldFrameStyle } from '../../ui/fieldFrame';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToggleChip } from '../../ui/ToggleChip';
import { Touchable } from '../../ui/Touchable';

interface PourDateFieldProps {
  /** YYYY-MM-DD. */
  date: string | null;
  onChange: (date: string | null) => void;
}

export function PourDateField({ date, onChange }: PourDateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const { clock, DatePicker } = useServices();
  const { blurField } = useKeypadFormContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getCalendarDate(new Date(clock.getTimeMs()));
  const dateText = date ? formatCalendarDate(date, i18n.language) : t('pours.chooseDate');
  const shortcuts = [
    { label: t('pours.today'), value: today },
    { label: t('pours.tomorrow'), value: addDays(today, 1) },
  ];

  function togglePicker(): void {
    Keyboard.dismiss();
    blurField();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(nextDate: string | null): void {
    setIsPickerOpen(false);
    onChange(nextDate);
  }

  return (
    <Column gap={8}>
      <Row gap={4}>
        <Touchable
          label={`${t('pours.date')}, ${dateText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={[getFieldFrameStyle(theme, isPickerOpen, false), { flex: 1 }]}
        >
          <Row gap={8}>
            <Column flex={1} gap={4}>
              <Text variant="label" color="textMuted">
                {t('pours.date')}
              </Text>
              <Text variant="title" color={date ? 'text' : 'textMuted'}>
                {dateText}
              </Text>
            </Column>
            <Icon glyph={CalendarDays} color="textMuted" />
          </Row>
        </Touchable>
        {date && (
          <IconButton label={t('pours.clearDate')} icon={X} onPress={() => selectDate(null)} />
        )}
      </Row>
      {isPickerOpen && (
        <DatePicker
          label={t('pours.chooseDate')}
          value={date ?? today}
          accentColor={theme.colors.accentText}
          onChange={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      <Row gap={8}>
        {shortcuts.map(({ label, value }) => (
          <ToggleChip
            key={label}
            label={label}
            isChecked={date === value}
            onPress={() => selectDate(date === value ? null : value)}
          />
        ))}
      </Row>
    </Column>
  );
}
