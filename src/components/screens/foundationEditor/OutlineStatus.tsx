import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FoundationParams } from '../../../utils/api/generated/types.gen';
import { findClosingLeg } from '../../../utils/geometry/wallOutline';
import { addClosingWall, openOutline } from '../../../utils/job/forms/foundation/editLayout';
import type { LayoutForm } from '../../../utils/job/forms/foundation/foundationForm';
import { OUTLINE_PATH } from '../../../utils/job/forms/foundation/layoutPaths';
import { MAX_LIST_LENGTH } from '../../../utils/job/forms/lists';
import type { DraftReading } from '../../../utils/job/forms/readDraft';
import { measureFoundation } from '../../../utils/takeoff/foundation/foundationGeometry';
import { convertNmToFeet } from '../../../utils/units/nanometers';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { FieldGroup } from '../../shared/form/NumberFieldRow';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { useFormatter } from '../../ui/FormatterContext';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface OutlineStatusProps {
  layout: LayoutForm;
  reading: DraftReading<FoundationParams>;
  onChange: (layout: LayoutForm) => void;
}

function OutlineTotals({ params }: { params: FoundationParams }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactLength } = useFormatter();
  const { perimeterNm, cornerCount } = measureFoundation(params);
  const perimeter = formatCompactLength(convertNmToFeet(perimeterNm));
  return (
    <Row gap={8} isWrapping>
      <Badge
        tone={params.isClosed ? 'success' : 'neutral'}
        label={t(`foundationEditor.${params.isClosed ? 'outlineCloses' : 'outlineOpen'}`)}
      />
      <Text variant="caption" color="textMuted">
        {t('foundationEditor.totals', { perimeter, count: cornerCount })}
      </Text>
    </Row>
  );
}

function GapNotice({
  gapFt,
  layout,
  reading,
  onChange,
}: OutlineStatusProps & { gapFt: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPlanLength } = useFormatter();
  const { requestedPath, scrollIntoView, blurField } = useKeypadFormContext();
  const viewRef = useRef<View>(null);
  const isRequested = requestedPath === OUTLINE_PATH;

  useEffect(() => {
    if (isRequested && viewRef.current) scrollIntoView(viewRef.current);
  }, [isRequested, scrollIntoView]);

  function resolveGap(nextLayout: LayoutForm): void {
    blurField();
    onChange(nextLayout);
  }

  const closingLeg = findClosingLeg(reading.params.segments);
  const actions = [];
  if (closingLeg && layout.walls.length < MAX_LIST_LENGTH) {
    actions.push({
      label: t('foundationEditor.addClosingWall'),
      onPress: () => resolveGap(addClosingWall(layout, closingLeg)),
    });
  }
  actions.push({
    label: t('foundationEditor.leaveOpen'),
    onPress: () => resolveGap(openOutline(layout, reading.params)),
  });

  return (
    <View ref={viewRef}>
      <Banner
        tone={isRequested ? 'error' : 'warning'}
        message={t('foundationEditor.gap', { gap: formatPlanLength(gapFt) })}
        actions={actions}
      />
    </View>
  );
}

/** The totals of a valid outline, or what it still needs. */
export function OutlineStatus(props: OutlineStatusProps): ReactElement {
  const { t } = useTranslation();
  const { element, errors } = props.reading;
  const error = errors[OUTLINE_PATH];

  if (element?.type === 'foundation') return <OutlineTotals params={element.params} />;
  if (error?.code === 'outlineNotClosed') return <GapNotice {...props} gapFt={error.gapFt} />;
  if (error) {
    return <FieldGroup fields={[{ path: OUTLINE_PATH, label: t('foundationEditor.outline') }]} />;
  }
  return (
    <Text variant="caption" color="textMuted">
      {t(`foundationEditor.hints.${props.layout.shape}`)}
    </Text>
  );
}
