import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { Job } from '../../utils/api/generated/types.gen';
import { findUnusedPourNumber, getPourName, listUsedPourNumbers } from '../../utils/job/pours';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const Chip = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  flex-grow: 1;
  max-width: 100%;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 4px 12px;
  border-radius: 12px;
  border: ${({ $isSelected }) => ($isSelected ? 2 : 1)}px solid
    ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentBorder' : 'border']};
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accentTint' : 'surface']};
`;

interface PourPickerProps {
  label: string;
  job: Job;
  /** The selected pour number, which need not hold any of the job's concrete yet. */
  value: number;
  onChange: (pourNumber: number) => void;
}

/** The job's pours by name, and a new pour while the job has room for one. */
export function PourPicker({ label, job, value, onChange }: PourPickerProps): ReactElement {
  const { t } = useTranslation();
  const unusedPourNumber = findUnusedPourNumber(job, [value]);

  return (
    <Column gap={8}>
      <SectionTitle>{label}</SectionTitle>
      <Row role="radiogroup" aria-label={label} isWrapping gap={8}>
        {listUsedPourNumbers(job, [value]).map((pourNumber) => {
          const name = getPourName(job, pourNumber, t);
          const isSelected = pourNumber === value;
          return (
            <Chip
              key={pourNumber}
              role="radio"
              label={name}
              aria-checked={isSelected}
              $isSelected={isSelected}
              onPress={() => onChange(pourNumber)}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'accentText' : 'text'}
                numberOfLines={1}
              >
                {name}
              </Text>
            </Chip>
          );
        })}
        {unusedPourNumber !== undefined && (
          <Chip
            label={t('pours.newPour')}
            $isSelected={false}
            onPress={() => onChange(unusedPourNumber)}
          >
            <Icon glyph={Plus} size={18} />
            <Text variant="bodyStrong">{t('pours.newPour')}</Text>
          </Chip>
        )}
      </Row>
    </Column>
  );
}
