import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Working } from '../../../../utils/takeoff/working/working';
import { Touchable } from '../../../ui/Touchable';
import { WorkingSheet } from './WorkingSheet';

interface WorkingButtonProps {
  label: string;
  working: Working;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes `children` a button that opens `working`. */
export function WorkingButton({
  label,
  working,
  style,
  children,
}: WorkingButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        label={label}
        accessibilityHint={t('working.open')}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && <WorkingSheet working={working} onClose={() => setIsOpen(false)} />}
    </>
  );
}
