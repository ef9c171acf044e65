import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectUnfinishedDrafts } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable } from '../../../state/jobs/jobSelectors';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';
import type { Order } from '../../../utils/takeoff/order/order';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { ROW_THUMBNAIL_SIZE, TakeoffRow } from '../../shared/TakeoffRow';
import { UnfinishedThumbnail } from '../../shared/UnfinishedThumbnail';
import { useOpenElement } from '../../shared/useOpenElement';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { describeElement } from '../../../utils/takeoff/describeElement';
import { ElementMenu } from './ElementMenu';
import { UnfinishedBar } from './UnfinishedBar';

interface ElementListProps {
  job: Job;
  order: Order;
  checkAddition: (element: JobElement) => boolean;
}

type NamedDraft = Pick<ElementDraft, 'id' | 'name'>;

/** Ignores form text: the list stays mounted under an editor and must not render on its keys. */
function haveSameNames(first: NamedDraft[], second: NamedDraft[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, name }, index) => id === second[index]?.id && name === second[index].name)
  );
}

/** The job's elements in order, then the drafts of elements that were never committed. */
export function ElementList({ job, order, checkAddition }: ElementListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openElement = useOpenElement(job.id);
  const requireEditable = useRequireEditable(job.id);
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, job.id));
  const drafts: NamedDraft[] = useAppSelector(
    (state) => selectUnfinishedDrafts(state, job.id),
    haveSameNames,
  );
  const [menuElement, setMenuElement] = useState<JobElement | null>(null);
  const newDrafts = drafts.filter((draft) => !job.elements.some(({ id }) => id === draft.id));

  return (
    <>
      <ListCard>
        {job.elements.map((element) => {
          const elementOrder = order.elements.find(({ elementId }) => elementId === element.id);
          const draft = drafts.find(({ id }) => id === element.id);
          const pourNumbers = elementOrder?.pourNumbers ?? [];
          const summaryParts = [
            elementOrder && describeElement(element, elementOrder, formatter, t),
            order.pours.length > 1 &&
              t('jobEditor.pours', {
                count: pourNumbers.length,
                pourNumbers: pourNumbers.join(',\u00A0'),
              }),
          ];
          return (
            <View key={element.id}>
              <Row>
                {/* The negative margin cancels the row's end padding, which the button supplies. */}
                <Column flex={1} style={{ marginRight: -18 }}>
                  <TakeoffRow
                    title={element.name}
                    subtitle={summaryParts.filter(Boolean).join(' · ')}
                    thumbnail={<ElementThumbnail element={element} size={ROW_THUMBNAIL_SIZE} />}
                    volume={elementOrder && formatter.formatVolume(elementOrder.exactYd)}
                    onPress={() => openElement(element.id)}
                  />
                </Column>
                <IconButton
                  label={t('jobEditor.moreFor', { name: element.name })}
                  icon={isEditable ? EllipsisVertical : Lock}
                  color="textMuted"
                  onPress={() => requireEditable(() => setMenuElement(element))}
                />
              </Row>
              {draft && <UnfinishedBar draft={draft} label={t('jobEditor.unfinishedChanges')} />}
            </View>
          );
        })}
        {newDrafts.map((draft) => (
          <View key={draft.id}>
            <TakeoffRow
              title={draft.name}
              subtitle={t('jobEditor.tapToFinish')}
              thumbnail={<UnfinishedThumbnail size={ROW_THUMBNAIL_SIZE} />}
              onPress={() => openElement(draft.id)}
            />
            <UnfinishedBar draft={draft} label={t('jobEditor.unfinished')} />
          </View>
        ))}
      </ListCard>
      {menuElement && isEditable && (
        <ElementMenu
          job={job}
          element={menuElement}
          checkAddition={checkAddition}
          onClose={() => setMenuElement(null)}
        />
      )}
    </>
  );
}
