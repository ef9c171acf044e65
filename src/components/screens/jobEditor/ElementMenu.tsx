import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectElementNames } from '../../../state/editor/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  elementDuplicated,
  elementMoved,
  elementPourChanged,
  elementRenamed,
} from '../../../state/jobs/jobsSlice';
import { deleteElement } from '../../../state/jobs/jobThunks';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import { createUniqueName } from '../../../utils/job/createUniqueName';
import { hasPourControls } from '../../../utils/job/pours';
import { PourPicker } from '../../shared/PourPicker';
import { useServices } from '../../shared/ServicesContext';
import { ListCard } from '../../ui/Card';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import type { ColorName } from '../../ui/theme';
import { RenameForm } from './RenameForm';

interface MenuRowProps {
  label: string;
  icon: IconGlyph;
  color?: ColorName;
  onPress: () => void;
}

function MenuRow({ label, icon, color, onPress }: MenuRowProps): ReactElement {
  const leading = <Icon glyph={icon} color={color} />;
  return <ListRow title={label} titleColor={color} leading={leading} onPress={onPress} />;
}

interface ElementMenuProps {
  job: Job;
  element: JobElement;
  checkAddition: (element: JobElement) => boolean;
  onClose: () => void;
}

/** Rename replaces the content of the same sheet: iOS cannot present a modal while one closes. */
export function ElementMenu({
  job,
  element,
  checkAddition,
  onClose,
}: ElementMenuProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const usedNames = useAppSelector((state) => selectElementNames(state, job.id));
  const [isRenaming, setIsRenaming] = useState(false);
  const target = { jobId: job.id, elementId: element.id };
  const index = job.elements.findIndex(({ id }) => id === element.id);
  const hasSeparateWall =
    element.type === 'foundation' && element.params.wallPourNumber !== element.pourNumber;

  function handleRename(name: string): void {
    onClose();
    dispatch(elementRenamed({ ...target, name }));
  }

  function handleDuplicate(): void {
    onClose();
    const name = createUniqueName(element.name, usedNames);
    const copy = { ...element, id: services.generateId(), name };
    if (checkAddition(copy)) {
      dispatch(elementDuplicated({ jobId: job.id, sourceId: element.id, copy }));
    }
  }

  function handleMove(offset: -1 | 1): void {
    onClose();
    dispatch(elementMoved({ ...target, offset }));
  }

  function handlePourChange(pourNumber: number): void {
    onClose();
    dispatch(elementPourChanged({ ...target, pourNumber }));
  }

  function handleDelete(): void {
    onClose();
    dispatch(deleteElement(job.id, element.id));
  }

  return (
    <Sheet title={isRenaming ? t('jobEditor.rename') : element.name} onClose={onClose}>
      {!isRenaming && hasPourControls(job) && (
        <PourPicker
          label={t(hasSeparateWall ? 'pours.moveFooting' : 'pours.moveElement')}
          job={job}
          value={element.pourNumber}
          onChange={handlePourChange}
        />
      )}
      {isRenaming ? (
        <RenameForm initialName={element.name} onSubmit={handleRename} />
      ) : (
        <ListCard>
          <MenuRow
            label={t('jobEditor.rename')}
            icon={Pencil}
            onPress={() => setIsRenaming(true)}
          />
          <MenuRow label={t('jobEditor.duplicate')} icon={Copy} onPress={handleDuplicate} />
          {index > 0 && (
            <MenuRow label={t('jobEditor.moveUp')} icon={ArrowUp} onPress={() => handleMove(-1)} />
          )}
          {index < job.elements.length - 1 && (
            <MenuRow
              label={t('jobEditor.moveDown')}
              icon={ArrowDown}
              onPress={() => handleMove(1)}
            />
          )}
          <MenuRow
            label={t('jobEditor.delete')}
            icon={Trash}
            color="riskHigh"
            onPress={handleDelete}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
